import { createVocabulary } from './createVocabulary.js';
import { FAMILY_NAME_LIST } from './generated/familyNames.js';
import { GIVEN_NAME_LIST } from './generated/givenNames.js';

// Short forms, names that are also words, and romanized names, which the generated lists lack.
const ADDITIONAL_GIVEN_NAMES = `
  al andy barb ben bernie beth bill bob brad cathy chad chip chris chuck cindy dan dave deb dick don
  doug drew ed fred gabe geoff greg hal hank jake jeff jen jenn jess jim joe jon josh kate kathy ken
  kim larry liz lou matt meg mick mike mitch nate nick pam pat pete phil ray rich rick rob rod ron
  russ sam stan steph steve stu sue ted tim todd tom tony trish vic vince walt will zach zack
  amber angel april art chase clay cliff crystal dale dawn dean earl faith frank gene grace grant guy
  harry hope hunter iris jack john joy june lance mark max may miles norm penny robin rose ruby sandy wade
  autumn buck hang kit melody rusty skip sterling sunny won
  abdul abdullah abdulaziz abdulrahman adel adnan ahmad ahmed aisha akram ali amal amir amjad anwar
  arif arshad asad ashraf asif atif ayesha ayman aziz bassam bilal fahad faisal farah farhan farooq
  fatima ghulam habib hamad hamid hamza hani hasan hassan hisham huda hussein ibrahim imran iqbal
  irfan ismail jamal javed junaid kamal kamran karim kashif khaled khalid layla mahmoud majid mansour
  mariam marwan mehdi mohamed mohammad mohammed mohd mohsin muhammad mustafa nabil nadeem naveed nasir
  nasser noor nour omar osama qasim rami rana rania rashid reem reza rizwan saad saeed sajid saleem
  salman samir shahid shahzad sherif sohail sultan syed tahir tarek tariq umar usman waleed walid waqar
  waqas waseem yasir yasser youssef yousuf zafar zahid zainab zeeshan ziad
  abhishek aditya ajay akash alok amit amitabh anand anil anita anjali ankit anupam arjun arun arvind
  ashish ashok ashwin atul balaji bharat chetan deepa deepak dilip dinesh divya ganesh gaurav girish
  gopal gurpreet hari harish harpreet hemant jagdish jayesh jitendra karthik kavita kiran kishore
  krishna kunal lakshmi madhu mahesh manish manoj meena mohan mukesh murali naresh naveen neeraj neha
  nikhil nilesh nitin pankaj pooja pradeep prakash pramod pranav prasad prashant praveen priya
  priyanka rahul raj raja rajan rajeev rajendra rajesh rajiv raju rakesh ram ramesh ravi rohan rohit
  sachin sameer sandeep sanjay sanjeev santosh satish saurabh shailesh shankar shiv shweta siddharth
  sneha sridhar srinivas subhash sudhir sumit sunil sunita suresh swati tarun umesh varun venkat
  venkatesh vijay vikas vikram vinay vinod vishal vivek yogesh
  akiko akio akira atsushi ayako daisuke eiji emi haruka hideki hideo hiroaki hiroki hiroko hiroshi
  hiroyuki ichiro jun junichi junko kaori kazuo kazuya keiko keisuke kenichi kenji kenta koichi koji
  makoto mariko masahiro masaki masao masaru masashi masato masayuki mayumi megumi minoru naoki naoko
  nobuo noriko osamu ryo ryota sachiko satoru satoshi shigeru shinichi shinji shota susumu tadashi
  takahiro takao takashi takayuki takeshi takuya taro tatsuya tetsuya tomoko tomoyuki toru toshio
  toshiyuki tsuyoshi yasuhiro yasuo yoko yoshiaki yoshihiro yoshio yosuke yuichi yuji yuki yuko yumi
  yusuke yuta
  ah ai an ha he jo ly mo my na qi su vy xi ye yi
  bin bo chao cheng fang fei feng gang hao hong hua hui jian jie jing lei li ling ming ping qiang
  qing tao ting wei wen xia xiao xin yan ying yong yu yun dong eun hee hye hyun jae ji jin joon min
  minjun sang seung soo sung woo young anh binh cuong duc dung hai hieu hoa hung huong huy khanh lan
  linh minh nam ngoc phuong quang son thanh thao thi thu thuy trang trung tuan viet vinh
  aleksandr alexei alexey anatoly andrei andrey dmitri dmitry ekaterina evgeny irina mikhail natalya
  nikolai oleg oleksandr olga sergei sergey svetlana tatiana vladimir yulia yuri alon amos avi eitan
  eyal gil ilan itai moshe nir noa noam ofer oren roni shai shira tal tamar uri yael yair yossi yuval
  boon chee cheong chi chia chien chih ching chun chung fai fong hoon hsin hsuan huat hyeon hyuk jong
  ka kai kiat kin kuan kwang kwok kyu kyung lok man mei meng pei seok seong shu siew sook suk tae teck
  tsung wah wai wing yee yeon yeong yew yi yoon
  amara chidi chinedu emeka femi kofi kwame ngozi olumide tendai thabo tunde wanjiru
  aarti abebe abhijit abid adebayo aigerim akhil akshay alireza alpesh amandeep amol ankur anuj
  archana arief armen ashfaq aslam aysel azman babu bakhtiyor balwinder bayu bhavesh bhavna chaminda
  chathura chirag cleber dedi devendra dharmendra dharmesh dheeraj dilani dilshod dimitar dinuka
  dipak dmytro edilson elshan faizal faizan fajar farzana funmi giorgi gokhan govind grazyna gunel
  hardik hiren hitesh hossein ilgar iwona jaspreet jignesh jomar kalpesh kamau kapil kasun kaushal
  kaushik ketan keyur kuldeep lalit lasith levan lokesh maciej madan mahbub mahela manjit manpreet
  marcio maricel mariusz mayur mehul milind miroslaw mitesh mizanur mohit mukund murugan mushtaq
  nadeesha naeem nattapong nirav nisha nomvula nusrat nuwan oluwaseun orkhan paresh parth pradip
  prasanth pratik pravin preeti przemyslaw rafiqul ravinder ravindra reena rekha rizky rodel rogerio
  rosangela rupali rustam sadia sahil saima sandip sangeeta saravanan savita seema selvam senthil
  serhii serkan shafiq shahidul shirin shoaib shruti shubham shyam sipho siriporn slawomir sohan
  sohel somchai somsak sonali sourav srikanth stoyan sujan sukhwinder sumon surendra surjit tanvir
  tharindu themba tigist tigran tural uday umair vaishali vandana vipin vipul virendra vugar
  wanderley wojciech yanti yerlan yudi zbigniew zubair
`;

const ADDITIONAL_FAMILY_NAMES = `
  abe aoki endo fujii fujita fukuda goto hasegawa hashimoto hayashi ikeda inoue ishii ishikawa ito
  kato kimura kobayashi kondo maeda matsuda matsumoto mori murakami nakagawa nakajima nakamura nakano
  nishimura ogawa okada okamoto ono ota saito sakamoto sasaki sato shimizu suzuki takahashi takeuchi
  tanaka watanabe yamada yamaguchi yamamoto yamashita yamazaki yoshida cai cao chan chang chen cheng
  cheung chiang chiu chong chou chow chu chua deng gao goh guo han ho hsieh hsu hu huang jiang koh kuo
  lai lam lau leung li liang liao lim lin liu lu luo ma ng ong pan peng shen song sun tan tang teo tsai
  wang wong wu xie xu yang yeh yeo yu zhang zhao zheng zhou zhu ahn bae cho choi chung hwang jang jeon
  jeong jung kang kim kwon lee oh park seo shin yoo yoon bui do dang dinh duong hoang huynh le ngo nguyen
  pham phan tran truong vo vu agarwal agrawal arora banerjee bansal bhatia bhatt chatterjee chaudhary
  chauhan chopra chowdhury das desai deshmukh deshpande gandhi ghosh goel goyal gupta iyer jain joshi
  kapoor kaur khanna krishnan kulkarni kumar malhotra mehta menon mishra mukherjee naidu nair pandey
  patel patil pillai rao reddy roy saxena sen shah sharma shetty shukla singh sinha srivastava tiwari
  verma yadav abbas ahmad ahmed akhtar ali ansari baig bhatti butt haddad hossain hussain islam khalil
  khan khoury mahmood malik mirza qureshi rahman raza rehman saleh shaikh sheikh siddiqui cohen
  best church more fox love power street friedman katz levi levy mizrahi peretz shapiro
  abbasi awan baek bukhari byun cha cheema chia foo fung heo hur khoo koo kwak kwok loh lui mak
  naqvi niazi noh ooi poon rizvi ryu sim tay teh tham toh tsang tse tseng wee yap yeung yip zaidi
  ball banks bass beard bell bird bishop black bond bridges bright burns bush case cash cope cross
  day farmer fields flowers french gates glass gold golden gray holder hope hunt key keys knight
  lake lane long lord low manning masters moon noble page parks pope porter powers read rich
  rivers rush sharp short singer small snow stone strong sweet wall walls weeks wise woods acharya
  aggarwal bajaj bhandari bhardwaj bhat bose chakraborty chawla choudhary dave dhillon dixit dubey
  dutta garg gill gowda hegde jadhav jha kamath khandelwal maheshwari mathur mittal modi mondal
  nayak panchal parekh parikh pathak pawar prajapati rastogi rathore saini sandhu sarkar sethi
  shinde singhal solanki soni thakkar thakur tripathi trivedi tyagi vora vyas
  bandara biswas chaudhry chavan fernando gaikwad gohil grewal jayasinghe kadam mohanty murthy
  nasution pandya parmar perera rathod sahu sawant sidhu susanto uddin
  bai chao chien chin cui dai ding dong du duan fan fang feng fu gong gu hao he hou hsiao hsueh hung
  jia jin kao kong lei lo lyu mao meng qian qin qiu ren shao shi shih su szeto tao tian tsao tu wan wei
  weng xia xiao xiong xue yan yao ye yen yin yuan zeng zhong zou bang byeon eom gil gwak gwon ha hong
  im jo joo ko kook min moon na nam ok paik pyo rhee roh seok seong son suh sung uhm woo yeom yim yun
  cao chau dao doan ha kieu la luong luu ly mai quach ta thai trinh vuong
`;

export const GIVEN_NAMES = createVocabulary(`${GIVEN_NAME_LIST} ${ADDITIONAL_GIVEN_NAMES}`);
export const FAMILY_NAMES = createVocabulary(`${FAMILY_NAME_LIST} ${ADDITIONAL_FAMILY_NAMES}`);

/** Frequent given and family names in scripts that the generated lists leave out. */
export const NON_LATIN_NAMES = createVocabulary(`
  محمد أحمد محمود علي عمر خالد عبد عبدالله عبدالرحمن عبدالعزيز حسن حسين إبراهيم يوسف مصطفى سعيد سعد
  فهد فيصل طارق كريم ناصر سامي وليد ياسر فاطمة مريم سارة ليلى نور نورة هدى منى عائشة ريم رانيا
  דוד משה יוסף יוסי אברהם אבי דניאל מיכאל איתי יונתן אורי עומר נועם אלון רון שרה רחל מיכל נועה יעל תמר
  שירה דנה כהן לוי מזרחי פרץ ביטון פרידמן अमित अनिल अजय राहुल राजेश रमेश सुरेश संजय सुनील विजय दीपक
  मनोज प्रिया पूजा नेहा अनीता सुनीता कुमार सिंह शर्मा वर्मा गुप्ता पटेल यादव जैन मिश्रा अग्रवाल александр
  алексей андрей владимир дмитрий евгений иван игорь максим михаил николай олег павел сергей юрий анна
  екатерина елена ирина мария наталья ольга светлана татьяна юлия олександр олена андрій сергій
`);

export const FAMILY_NAME_PATTERN =
  /^mc|(?:ss?on|sen|[sc]k[iay]|wicz|czyk|[oe]va?|enko|[ck]?vic|escu|oglu|mann|berg|stein|poulos|[iy]an|ez|elli|etti|ini|nen|zade|shvili|moto|mura|kawa|yama|kar|bhai|[ое]ва?|ина?|ски[ий]|ская|енко|вич|вна)$/;

export const NAME_PARTICLES = createVocabulary(`
  van von vom der den de del della di da das do dos du la le el al bin binti binte bte bint dela ben ibn abu ter ten
  zu af y e st v ul ur ud abd بن بنت آل أبو בן
`);

export const HONORIFICS = createVocabulary(`
  mr mrs ms miss mx dr dra drs prof sir dame rev hon capt col lt maj sgt adv ca engr eng er ar ir ing
  dipl inform kfm mag univ habil hab med dent rer nat phil jur inż mgr lek herr frau mme mlle maître
  sr sra srta lic arq dott ssa avv arch geom rag sig doç uzm op av yrd shri smt hj hafiz haji bc mudr
  judr rndr prop rr atty inh lcdo lcda mtro mtra dato datuk م أ د الدكتور المهندس الأستاذ דר עוד डॉ श्री श्रीमती
`);

/** Degrees, licences and designations that follow a name. */
export const CREDENTIALS = createVocabulary(`
  phd dphil md mba emba msc bsc ba bs ma ms bba bcom mcom beng meng btech mtech be mphil mfa mph mpa
  med edd psyd pharmd jd llb llm esq dds dmd dvm do dc od nd dpt pt rn np rd aprn fnp bsn msn mbbs bds
  mds frcs frcp mrcp facs facc facp fcps cpa cfa cfp clu chfc cpcu cic lutcf cma ca aca fca acca fcca
  ea pe peng ceng eit se aia riba asid leed ap pmp csm cissp cisa cism ccna ccie mcse itil phr sphr
  shrm cp lcsw licsw msw lmft mft lpc lmhc lmt cmt lac cpt crs gri abr sres ccim mrics frics cmp cae
  obe mbe cbe qc kc jp sh mh mm mt st skom ssi msi
  acma aicp aams cams cdfa cgma chfp cima cpim crpc cscp dacbsp dippfs faia fasla fcis fcma fciob
  frcog fracp fracs lrcp macp mcim mciob mcipd mcips mieee miet mimeche mistructe mrcgp mrcs mrcvs
  ncarb ncidq ricp bams bhms bpharm dgo dnb pgdm
`);

/** A degree before other text, which is unambiguous only with its dots: "Ph.D. Acme Labs". */
export const LEADING_DEGREE = /^(?:Ph\.? ?D\.?|M\.D\.|D\.D\.S\.|P\.E\.|Esq\.) (?=\w)/;

/** The blessing at the top of many Indian cards, which consists of personal names. */
export const INVOCATION =
  / namaha?$|^(?:jai|jay|om) (?:shri|shree|sri|sai|mata|mataji|maa|jinendra|ambe|ganesh|khodiyar|swaminarayan)\b/;

export const GENERATION_SUFFIXES = createVocabulary('jr sr ii iii iv filho neto junior');
