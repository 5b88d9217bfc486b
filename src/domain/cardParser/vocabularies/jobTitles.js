import { createAlternation, createEndingTest, createVocabulary } from './createVocabulary.js';

const ROLES_BY_LANGUAGE = {
  // The last five have a misread O.
  abbreviations: `ceo cto cfo coo cio cmo cso cco cpo cro cdo ciso chro vp svp evp avp gm agm dgm
    mgr mngr supdt engr exec pdg drh daf dsi sde swe sdr bdr bdm ce0 ceq cf0 c00 ct0`,
  english: `accountant actor actress actuary adjuster administrator adviser advisor advocate agent
    ambassador analyst anchor animator announcer apprentice appraiser arbitrator arborist architect
    archivist artisan artist assessor assistant associate attache attorney auctioneer auditor author
    banker barista barrister bartender beautician biochemist blogger bookkeeper broker buyer captain
    carpenter cashier caterer chair chairman chairperson chairwoman chancellor chaplain chauffeur
    chef chemist chief chiropractor clerk clinician coach cofounder colonel colorist columnist
    commander commissioner composer comptroller concierge conductor congressman consul consultant
    contractor controller conveyancer coordinator copywriter correspondent councillor councilmember
    counsel counsellor counselor creator curator decorator delegate dentist designer detective
    developer dietitian diplomat director dispatcher doula draftsman economist editor educator
    electrician emeritus engineer entrepreneur esthetician aesthetician estimator evangelist
    examiner executive expert facilitator fellow filmmaker florist foreman founder freelancer
    fundraiser generalist governor guru hacker hairdresser hairstylist handyman headhunter
    headmaster herbalist historian hygienist illustrator incharge in_charge inspector installer
    instructor intern interpreter inventor investigator investor journalist lawyer leader lecturer
    liaison librarian lieutenant machinist magician maker manager marketer mathematician mayor
    mechanic mediator board_member team_member managing_member member_of_the mentor merchandiser
    midwife minister musician naturopath negotiator notary nurse nutritionist officer operator
    optician optometrist organiser organizer originator orthodontist osteopath owner painter
    paralegal paramedic partner pastor pharmacist physician physicist pianist planner plumber
    postdoc practitioner preparer presenter president principal producer professor programmer
    promoter proprietor proprietress provost psychiatrist publicist publisher realtor receptionist
    recruiter rector registrar reporter representative researcher salesman salesperson scholar
    scientist scrum_master sculptor secretary senator sergeant singer solicitor sommelier songwriter
    specialist spokesperson statistician strategist student stylist superintendent supervisor
    surgeon surveyor teacher technician tester therapist trader trainee trainer translator treasurer
    trustee tutor underwriter veterinarian webmaster welder worker writer candidate head_of
    technical_staff research_staff team_lead tech_lead technical_lead country_head business_head
    branch_head key_account faculty_member sales_rep acupuncturist agronomist aide allergist
    anaesthetist anesthetist bailiff beekeeper bodyguard botanist bricklayer brewmaster bursar
    cabinetmaker calligrapher cameraman caregiver caretaker cartoonist caseworker celebrant
    ceramicist congresswoman conservator convener councilman councilor councilwoman council_member
    demonstrator dietician draughtsman dressmaker farrier firefighter gallerist geneticist
    geophysicist glazier groomer guitarist headmistress headteacher homeopath horticulturist
    hotelier hypnotist innkeeper internist landscaper lobbyist logistician magistrate manicurist
    marketeer masseur masseuse metallurgist mixologist modeler moderator narrator neuroscientist
    novelist officiant ombudsman percussionist phlebotomist plasterer podiatrist postmaster rabbi
    restaurateur roofer saleswoman scheduler screenwriter seamstress shareholder spokesman
    stockbroker stonemason storekeeper storyteller sysadmin tattooist toolmaker undersecretary
    upholsterer valuer violinist visualizer vocalist watchmaker winemaker woodworker asst_prof
    assoc_prof estate_professional financial_professional services_professional sales_professional
    independent_distributor golf_pro service_tech nail_tech`,
  german: `geschäftsführer geschäftsführerin geschäftsführung geschäftsleitung inhaber inhaberin
    vorstand vorsitzende vorsitzender prokurist prokuristin gründer gründerin mitgründer
    gesellschafter gesellschafterin leitung direktor direktorin präsident architekt architektin
    notar notarin arzt ärztin dozent dozentin redakteur redakteurin assistent assistentin assistenz
    managerin partnerin designerin doktorand doktorandin fotografin apotheker apothekerin
    heilpraktiker heilpraktikerin sachverständiger gutachter konstrukteur verkäufer verkäuferin
    einkäufer disponent buchhalter buchhalterin professorin koordinatorin trainerin
    wirtschaftsprüfer teilhaber zahnärztin fachärztin oberarzt chefarzt tierarzt pressesprecher
    leiter anwalt makler`,
  french: `directeur directrice président présidente gérant gérante fondateur fondatrice cofondateur
    cofondatrice responsable chargé_de chargée chargé_d cheffe ingénieur ingénieure conseiller
    conseillère consultante avocat avocate notaire associé associée adjoint adjointe assistante
    attachée développeur développeuse technicien technicienne chercheur chercheuse professeur
    comptable médecin architecte graphiste photographe rédacteur rédactrice journaliste courtier
    délégué déléguée dirigeant dirigeante coordinateur coordinatrice coordonnateur formateur
    formatrice gestionnaire secrétaire acheteur représentant administrateur maître_de analyste
    collaborateur collaboratrice coordinatrice administratrice pharmacien pharmacienne infirmier
    infirmière ostéopathe dentiste chirurgien enseignant enseignante professeure doctorant stagiaire
    spécialiste concepteur conceptrice réalisateur traducteur traductrice négociateur négociatrice
    vendeur vendeuse contrôleur inspecteur informaticien juriste mandataire électricien plombier`,
  spanish: `directora subdirector gerente subgerente presidente presidenta vicepresidente jefe jefa
    fundador fundadora cofundador cofundadora socio socia propietario propietaria ingeniero
    ingeniera abogado abogada asesor asesora consultor ejecutivo ejecutiva coordinador coordinadora
    encargado encargada arquitecto arquitecta contador contadora diseñador diseñadora desarrollador
    analista especialista técnico vendedor vendedora representante administrador administradora
    profesor profesora investigador investigadora médico cirujano consejero consejera delegado
    delegada agente secretario asistente periodista catedrático notario auxiliar odontóloga
    psicóloga enfermera apoderado promotor programador traductor traductora decano decana redactor
    subdirectora vicepresidenta electricista asociado asociada`,
  portuguese: `diretor diretora chefe engenheiro engenheira advogado advogada assessor assessora
    coordenador coordenadora supervisora executivo executiva arquiteto arquiteta desenvolvedor
    corretor gestor gestora proprietário professora pesquisador pesquisadora assistente dentista
    cirurgião nutricionista jornalista responsável comprador consultora estagiário corretora
    cabeleireiro cabeleireira eletricista esteticista despachante encarregado superintendente
    colaborador colaboradora contabilista produtor palestrante`,
  italian: `direttore direttrice amministratore amministratrice responsabile titolare fondatore
    ingegnere avvocato architetto consulente commercialista geometra dirigente ricercatore
    ricercatrice professore professoressa docente progettista sviluppatore addetto addetta
    coordinatore impiegato funzionario notaio perito giornalista specialista dottorando`,
  dutchAndNordic: `eigenaar oprichter zaakvoerder bestuurder voorzitter hoofd adviseur advocaat
    onderzoeker vd ägare grundare säljare direktør indehaver gründer daglig_leder yrittäjä perustaja
    docent hoogleraar vertegenwoordiger mede_eigenaar notaris tandarts huisarts ledare`,
  centralEuropean: `dyrektor dyrektora prezesa kierownika prezes wiceprezes kierownik właściciel
    właścicielka specjalista specjalistka inżynier doradca konsultant konsultantka przedstawiciel
    menedżer menadżer koordynator asystent asystentka adwokat radca notariusz lekarz księgowa
    księgowy projektant pośrednik zarządca handlowiec programista członek zastępca naczelnik
    rzeczoznawca tłumacz adiunkt pełnomocnik ekspert analityk prawnik ředitel ředitelka jednatel
    vedoucí majitel manažer zástupce riaditeľ konateľ voditelj direktorica predsjednik menadžer
    inženjer savjetnik odvjetnik ügyvezető ügyvéd tanácsadó inginer consilier reprezentant
    direktorius vadovas vadītājs juhataja şef avocat arhitect vezető mérnök advokát`,
  turkish: `müdür müdürü direktörü başkan başkanı yardımcısı yönetici yöneticisi kurucu mühendis
    mühendisi uzman uzmanı sorumlusu danışman danışmanı temsilcisi koordinatör koordinatörü avukat
    mimar tasarımcı şefi üyesi görevlisi asistanı müşavir geliştirici müdiri rəisi mütəxəssis
    menecer hekimi eczacı teknisyeni teknikeri müdiresi yetkilisi yönetmeni amiri müavini`,
  southeastAsian: `direktur manajer kepala komisaris pemilik pendiri ketua sekretaris konsultan
    dosen staf analis pimpinan pengurus pengarah pegawai eksekutif jurutera giám trưởng_phòng
    phó_phòng chủ_tịch nhân_viên chuyên_viên kỹ_sư quản_lý kế_toán luật_sư giảng_viên bác_sĩ
    trưởng_đại_diện trưởng_ban trưởng_khoa trưởng_nhóm trưởng_bộ_phận hiệu_trưởng viện_trưởng trợ_lý
    lập_trình_viên kỹ_thuật_viên tư_vấn_viên giáo_viên cán_bộ chuyên_gia kiến_trúc_sư`,
  cyrillicAndGreek: `директор менеджер руководитель начальник президент инженер специалист
    заместитель основатель консультант бухгалтер юрист адвокат партнер разработчик аналитик
    председатель представитель керівник інженер засновник управител διευθυντής σύμβουλος μηχανικός`,
  hindi: `प्रबंधक महाप्रबंधक निदेशक अध्यक्ष उपाध्यक्ष संस्थापक अधिकारी अभियंता इंजीनियर सलाहकार सचिव
    मैनेजर डायरेक्टर अधिवक्ता एडवोकेट प्रोफेसर प्राध्यापक संपादक संचालक प्रोपराइटर प्रमुख विशेषज्ञ`,
  arabic: `مدير مديرة المدير المديرة رئيس رئيسة الرئيس نائب مهندس مهندسة مستشار مستشارة مؤسس المؤسس
    شريك محامي محاسب أخصائي استشاري مسؤول مشرف مندوب منسق أستاذ طبيب مطور محلل مصمم`,
  hebrew: `מנכל מנכלית סמנכל סמנכלית מנהל מנהלת מהנדס מהנדסת יועץ יועצת מייסד מייסדת שותף שותפה ראש
    עורך_דין עורכת_דין רואה_חשבון מפתח מפתחת מעצב מעצבת סוכן אדריכל אדריכלית נשיא בעלים`,
};

/** Nouns that make a line a job title. */
export const ROLES = createVocabulary(Object.values(ROLES_BY_LANGUAGE).join(' '));

/** Roles that are also names, or words of company names and slogans. */
export const AMBIGUOUS_ROLES = createVocabulary(`
  member distributor head lead dean judge doctor pilot driver guide host master staff professional
  volunteer speaker builder dealer barber baker cook tailor model dj rep md pm dir resident
  freelance reader independent graduate visiting ninja wizard geek boss jeweler jeweller server
  alderman blacksmith bookseller chocolatier constable forester goldsmith locksmith nanny
  navigator sheriff silversmith steward teller trooper attendant brewer butcher dancer deacon dev
  devops farmer imam lender marshal poet priest skipper talent vicar
`);

/** Roles that also start the name of an organization: "Student Health Center". */
export const ATTRIBUTIVE_ROLES = createVocabulary(`
  ambassador anchor artisan captain designer diplomat executive expert principal student
`);

/** Endings of compound roles, such as "Vertriebsleiter" and "dermatologist". */
export const hasRoleEnding = createEndingTest(`
  ologist ologue ologo ologa olog ologe ologin therapist therapeut therapeutin thérapeute terapeuta
  ographer ografo ografa fotograf trician dontist manager leiter leiterin führer führerin fuehrer
  fiihrer berater beraterin ingenieur ingenieurin entwickler entwicklerin techniker referent
  referentin anwalt anwältin kaufmann kauffrau arbeiter arbeiterin beauftragter beauftragte
  spezialist betreuer betreuerin facharzt zahnarzt makler meister betriebswirt informatiker medewerker
  leider ontwikkelaar ingenjör ingeniør konsulent rådgiver ansvarig ledare leder schef johtaja
  päällikkö asiantuntija insinööri igazgató vezető mérnök
`);

/** Frequent roles, to be found in text whose spaces were lost or misplaced. */
export const FREQUENT_ROLE =
  /manager|director(?!ate|y|ia)|president|executive|engineer(?!in|s|ed)|consultant(?!s)|designer|specialist(?!s)|representative|proprietor/;

const RANK_LIST = `
  senior sr junior jr asst deputy dy vice managing acting interim licensed chartered adjunct
`;

/** Modifiers that seldom occur outside a title. */
export const RANKS = createVocabulary(RANK_LIST);

/** Words that precede a role. */
export const ROLE_MODIFIERS = createVocabulary(`
  ${RANK_LIST} assistant associate assoc chief executive general regional national global area
  district territory country branch zonal key co principal lead staff certified registered
  technical founding postdoctoral enterprise channel inside field corporate commercial creative
  baş aparıcı böyük genel kıdemli starszy młodszy główny główna regionalny wakil phó tổng
`);

/** Other words of up to three letters that can start or end a title. "Al" is a misread "AI". */
export const TITLE_ABBREVIATIONS = createVocabulary(`
  2d 3d 5g ai al ar bd bi cx dj ea eu hw ic ii ip ir iv ma md ml ot pa pm rf sw tv uk us vr adv
  app biz dev dir div eng gen ing ios lab mfg mkt ops rep sec sys tax web bio cum doc eco geo gym
  hon jnr pre pro rig ski snr sub vet av cg cs fx hq hv jt lv pc pd qc qs rd rv
`);

/** Fields of work. Beside the name they are a title even without a role ("Sales & Marketing"). */
export const JOB_FUNCTIONS = createVocabulary(`
  sales marketing business development operations engineering finance accounts account accounting
  administration admin purchasing procurement sourcing export import logistics production quality
  research product products project projects program programme customer client support service
  success relations communications affairs human resources hr it pr qa talent acquisition
  recruiting recruitment strategy partnerships alliances innovation compliance legal software
  hardware design ux ui data security planning management leasing catering events training
  maintenance internet fleet growth plant sbu section cluster desk reservations billing payroll membership
  outreach supply_chain information_technology international_trade foreign_trade
  government_affairs government_relations quality_assurance internal_audit r_d mktg ops bizdev
  lending underwriting merchandising fundraising admissions sustainability science vertrieb
  verkauf einkauf entwicklung technik kundendienst aussendienst ventes achats commerciale ventas
  compras comercial vendas vendite acquisti verkoop sprzedaży satış pazarlama kundenbetreuung
  projektmanagement buchhaltung innendienst sekretariat partenariat comptabilité administración
  administrativo financeiro atendimento amministrazione
`);

const CJK_ROLE_LIST = `
  代表取締役 取締役 執行役員 代表社員 代表 社長 会長 専務 常務 監査役 本部長 事業部長 部長 次長 課長 係長
  室長 所長 支店長 店長 工場長 局長 院長 主任 主査 主幹 主事 参事 顧問 理事長 理事 担当 補佐 代行 班長 教授 准教授
  助教 講師 研究員 技師 弁護士 税理士 弁理士 会計士 建築士 行政書士 医師 記者 マネージャー マネージャ
  マネジャー ディレクター エンジニア コンサルタント デザイナー プロデューサー リーダー スペシャリスト
  プランナー アナリスト アドバイザー アーキテクト コーディネーター チーフ センター長 グループ長
  管理者 責任者 支配人 支社長 編集長 館長 学長 技術士 司法書士 診断士 フェロー エキスパート オーナー 執行秘書 總幹事 站長 站长 技师 藥師 营养师 營養師 攝影師 摄影师
  行长 主理人
  董事长 董事長 董事 总裁 總裁 经理 經理 副理 協理 襄理 总监 總監 主管 主席 执行官 執行長 營運長 技術長
  財務長 创始人 創辦人 合伙人 合夥人 负责人 負責人 工程师 工程師 设计师 設計師 分析师 分析師 架构师 建築師
  管理師 規劃師 会计师 會計師 律师 律師 医师 醫師 顾问 专员 專員 助理 特助 秘书 秘書 秘书长 秘書長 处长 處長
  科长 科長 组长 組長 厂长 廠長 部长 院长 所长 局长 店长 会长 會長 研究员 讲师 业务员 業務員 专家 主筆 主編 主编 總編輯 总编辑 營業員 技術員 技术员 校長 校长
  대표이사 대표 회장 사장 전무 상무 이사장 이사 본부장 센터장 지점장 지사장 부장 차장 과장 대리 주임 사원
  팀장 실장 소장 원장 국장 점장 교수 연구원 연구위원 책임 선임 수석 매니저 엔지니어 디자이너 컨설턴트
  개발자 변호사 변리사 세무사 회계사 공인중개사 공인노무사 노무사 법무사 관리사 기술사 건축사 행정사 설계사 주무관 사무관 기자 경사 경위 경감 경장 계장 단장 총장 교사 강사 고문 위원 프로
`;

export const CJK_ROLES = createVocabulary(CJK_ROLE_LIST);
export const CJK_ROLE = new RegExp(`[副부総總总]?${createAlternation(CJK_ROLE_LIST)}`);
