/**
 * The names of well-known cities (model-written), by country. An entry is the English name, then
 * `languages:name` where a language has another one, then aliases that are read but never shown.
 */
export const CITY_NAMES = {
  AE: [
    'Abu Dhabi|es:Abu Dabi|fr:Abou Dabi|zh:阿布扎比|ja:アブダビ|ko:아부다비|hi:अबू धाबी|ar:أبوظبي|he:אבו דאבי',
    'Dubai|es:Dubái|fr:Dubaï|zh:迪拜|ja:ドバイ|ko:두바이|hi:दुबई|ar:دبي|he:דובאי',
  ],
  AR: [
    'Buenos Aires|zh:布宜诺斯艾利斯|ja:ブエノスアイレス|ko:부에노스아이레스|hi:ब्यूनस आयर्स|ar:بوينس آيرس|he:בואנוס איירס',
  ],
  AT: [
    'Vienna|es,pt:Viena|fr:Vienne|de:Wien|zh:维也纳|ja:ウィーン|ko:빈|hi:वियना|ar:فيينا|he:וינה|비엔나',
  ],
  AU: [
    'Melbourne|zh:墨尔本|ja:メルボルン|ko:멜버른|hi:मेलबर्न|ar:ملبورن|he:מלבורן',
    'Sydney|es:Sídney|zh:悉尼|ja:シドニー|ko:시드니|hi:सिडनी|ar:سيدني|he:סידני',
  ],
  BE: [
    'Antwerp|es:Amberes|fr:Anvers|de:Antwerpen|pt:Antuérpia|it:Anversa|zh:安特卫普|ja:アントワープ|ko:안트베르펜|hi:एंटवर्प|ar:أنتويرب|he:אנטוורפן',
    'Brussels|es:Bruselas|fr,it:Bruxelles|de:Brüssel|pt:Bruxelas|zh:布鲁塞尔|ja:ブリュッセル|ko:브뤼셀|hi:ब्रसेल्स|ar:بروكسل|he:בריסל',
    'Ghent|es,pt:Gante|fr,it:Gand|de:Gent|zh:根特|ja:ヘント|ko:헨트|hi:गेंट|ar:غنت|he:גנט',
  ],
  BR: [
    'Rio de Janeiro|es:Río de Janeiro|zh:里约热内卢|ja:リオデジャネイロ|ko:리우데자네이루|hi:रियो डी जनेरियो|ar:ريو دي جانيرو|he:ריו דה ז׳ניירו|Rio',
    'São Paulo|it:San Paolo|zh:圣保罗|ja:サンパウロ|ko:상파울루|hi:साओ पाउलो|ar:ساو باولو|he:סאו פאולו',
  ],
  CA: [
    'Montreal|fr:Montréal|zh:蒙特利尔|ja:モントリオール|ko:몬트리올|hi:मॉन्ट्रियल|ar:مونتريال|he:מונטריאול',
    'Toronto|zh:多伦多|ja:トロント|ko:토론토|hi:टोरंटो|ar:تورونتو|he:טורונטו',
    'Vancouver|zh:温哥华|ja:バンクーバー|ko:밴쿠버|hi:वैंकूवर|ar:فانكوفر|he:ונקובר',
  ],
  CH: [
    'Basel|es,it:Basilea|fr:Bâle|pt:Basileia|zh:巴塞尔|ja:バーゼル|ko:바젤|hi:बासेल|ar:بازل|he:בזל',
    'Bern|es,pt,it:Berna|fr:Berne|zh:伯尔尼|ja:ベルン|ko:베른|hi:बर्न|ar:برن|he:ברן',
    'Geneva|es:Ginebra|fr:Genève|de:Genf|pt:Genebra|it:Ginevra|zh:日内瓦|ja:ジュネーブ|ko:제네바|hi:जिनेवा|ar:جنيف|he:ז׳נבה',
    'Lucerne|es,pt,it:Lucerna|de:Luzern|zh:卢塞恩|ja:ルツェルン|ko:루체른|hi:ल्यूसर्न|ar:لوسيرن|he:לוצרן',
    'Zurich|es:Zúrich|de:Zürich|pt:Zurique|it:Zurigo|zh:苏黎世|ja:チューリッヒ|ko:취리히|hi:ज़्यूरिख|ar:زيورخ|he:ציריך|Zuerich',
  ],
  CL: [
    'Santiago|zh:圣地亚哥|ja:サンティアゴ|ko:산티아고|hi:सैंटियागो|ar:سانتياغو|he:סנטיאגו|Santiago de Chile',
  ],
  CN: [
    'Beijing|es:Pekín|fr:Pékin|de:Peking|pt:Pequim|it:Pechino|zh,ja:北京|ko:베이징|hi:बीजिंग|ar:بكين|he:בייג׳ינג',
    'Guangzhou|zh:广州|ja:広州|ko:광저우|hi:ग्वांगझोउ|ar:قوانغتشو|he:גואנגג׳ואו',
    'Shanghai|es:Shanghái|pt:Xangai|zh,ja:上海|ko:상하이|hi:शंघाई|ar:شنغهاي|he:שנגחאי',
    'Shenzhen|zh,ja:深圳|ko:선전|hi:शेनझेन|ar:شنتشن|he:שנג׳ן',
  ],
  CO: ['Bogotá|zh:波哥大|ja:ボゴタ|ko:보고타|hi:बोगोटा|ar:بوغوتا|he:בוגוטה'],
  CZ: [
    'Brno|de:Brünn|zh:布尔诺|ja:ブルノ|ko:브르노|hi:ब्रनो|ar:برنو|he:ברנו',
    'Prague|es,pt,it:Praga|de:Prag|zh:布拉格|ja:プラハ|ko:프라하|hi:प्राग|ar:براغ|he:פראג|Praha',
  ],
  DE: [
    'Berlin|es:Berlín|pt:Berlim|it:Berlino|zh:柏林|ja:ベルリン|ko:베를린|hi:बर्लिन|ar:برلين|he:ברלין',
    'Cologne|es,it:Colonia|de:Köln|pt:Colônia|zh:科隆|ja:ケルン|ko:쾰른|hi:कोलोन|ar:كولونيا|he:קלן|Koeln',
    'Dortmund|zh:多特蒙德|ja:ドルトムント|ko:도르트문트|hi:डॉर्टमुंड|ar:دورتموند|he:דורטמונד',
    'Düsseldorf|zh:杜塞尔多夫|ja:デュッセルドルフ|ko:뒤셀도르프|hi:डसेलडोर्फ|ar:دوسلدورف|he:דיסלדורף|Duesseldorf',
    'Essen|zh:埃森|ja:エッセン|ko:에센|hi:एसेन|ar:إيسن|he:אסן',
    'Frankfurt|es:Fráncfort|fr:Francfort|it:Francoforte|zh:法兰克福|ja:フランクフルト|ko:프랑크푸르트|hi:फ्रैंकफर्ट|ar:فرانكفورت|he:פרנקפורט|Frankfurt am Main|Frankfurt a. M.',
    'Hamburg|es,pt:Hamburgo|fr:Hambourg|it:Amburgo|zh:汉堡|ja:ハンブルク|ko:함부르크|hi:हैम्बर्ग|ar:هامبورغ|he:המבורג',
    'Hannover|fr:Hanovre|zh:汉诺威|ja:ハノーファー|ko:하노버|hi:हनोवर|ar:هانوفر|he:הנובר|Hanover',
    'Leipzig|it:Lipsia|zh:莱比锡|ja:ライプツィヒ|ko:라이프치히|hi:लाइपज़िग|ar:لايبزيغ|he:לייפציג',
    'Munich|es:Múnich|de:München|pt:Munique|it:Monaco di Baviera|zh:慕尼黑|ja:ミュンヘン|ko:뮌헨|hi:म्यूनिख|ar:ميونخ|he:מינכן|Muenchen',
    'Nuremberg|es:Núremberg|de:Nürnberg|it:Norimberga|zh:纽伦堡|ja:ニュルンベルク|ko:뉘른베르크|hi:नूर्नबर्ग|ar:نورنبرغ|he:נירנברג|Nuernberg',
    'Stuttgart|it:Stoccarda|zh:斯图加特|ja:シュトゥットガルト|ko:슈투트가르트|hi:स्टटगार्ट|ar:شتوتغارت|he:שטוטגרט|Estugarda',
  ],
  DK: [
    'Copenhagen|es,fr,pt:Copenhague|de:Kopenhagen|it:Copenaghen|zh:哥本哈根|ja:コペンハーゲン|ko:코펜하겐|hi:कोपेनहेगन|ar:كوبنهاغن|he:קופנהגן|København',
  ],
  EG: [
    'Cairo|es:El Cairo|fr:Le Caire|de:Kairo|it:Il Cairo|zh:开罗|ja:カイロ|ko:카이로|hi:काहिरा|ar:القاهرة|he:קהיר',
  ],
  ES: [
    'Barcelona|fr:Barcelone|it:Barcellona|zh:巴塞罗那|ja:バルセロナ|ko:바르셀로나|hi:बार्सिलोना|ar:برشلونة|he:ברצלונה',
    'Madrid|pt:Madri|zh:马德里|ja:マドリード|ko:마드리드|hi:मैड्रिड|ar:مدريد|he:מדריד',
    'Seville|es,de:Sevilla|fr:Séville|pt:Sevilha|it:Siviglia|zh:塞维利亚|ja:セビリア|ko:세비야|hi:सेविल|ar:إشبيلية|he:סביליה',
  ],
  FI: [
    'Helsinki|pt:Helsinque|zh:赫尔辛基|ja:ヘルシンキ|ko:헬싱키|hi:हेलसिंकी|ar:هلسنكي|he:הלסינקי|Helsingfors|Helsínquia',
  ],
  FR: [
    'Cannes|zh:戛纳|ja:カンヌ|ko:칸|hi:कान|ar:كان|he:קאן',
    'Lyon|it:Lione|zh:里昂|ja:リヨン|ko:리옹|hi:ल्योन|ar:ليون|he:ליון',
    'Marseille|es:Marsella|pt:Marselha|it:Marsiglia|zh:马赛|ja:マルセイユ|ko:마르세유|hi:मार्सेय|ar:مرسيليا|he:מרסיי',
    'Paris|es:París|it:Parigi|zh:巴黎|ja:パリ|ko:파리|hi:पेरिस|ar:باريس|he:פריז',
  ],
  GB: [
    'Birmingham|zh:伯明翰|ja:バーミンガム|ko:버밍엄|hi:बर्मिंघम|ar:برمنغهام|he:ברמינגהאם',
    'Edinburgh|es,pt,it:Edimburgo|fr:Édimbourg|zh:爱丁堡|ja:エディンバラ|ko:에든버러|hi:एडिनबर्ग|ar:إدنبرة|he:אדינבורו',
    'Glasgow|zh:格拉斯哥|ja:グラスゴー|ko:글래스고|hi:ग्लासगो|ar:غلاسكو|he:גלאזגו',
    'London|es,fr,pt:Londres|it:Londra|zh:伦敦|ja:ロンドン|ko:런던|hi:लंदन|ar:لندن|he:לונדון',
    'Manchester|zh:曼彻斯特|ja:マンチェスター|ko:맨체스터|hi:मैनचेस्टर|ar:مانشستر|he:מנצ׳סטר',
  ],
  GR: [
    'Athens|es,pt:Atenas|fr:Athènes|de:Athen|it:Atene|zh:雅典|ja:アテネ|ko:아테네|hi:एथेंस|ar:أثينا|he:אתונה|Athína|Αθήνα',
  ],
  HK: ['Hong Kong|de:Hongkong|zh,ja:香港|ko:홍콩|hi:हांगकांग|ar:هونغ كونغ|he:הונג קונג'],
  HU: [
    'Budapest|pt:Budapeste|zh:布达佩斯|ja:ブダペスト|ko:부다페스트|hi:बुडापेस्ट|ar:بودابست|he:בודפשט',
  ],
  ID: [
    'Jakarta|es:Yakarta|pt:Jacarta|it:Giacarta|zh:雅加达|ja:ジャカルタ|ko:자카르타|hi:जकार्ता|ar:جاكرتا|he:ג׳קרטה',
  ],
  IE: ['Dublin|es:Dublín|it:Dublino|zh:都柏林|ja:ダブリン|ko:더블린|hi:डबलिन|ar:دبلن|he:דבלין'],
  IL: [
    'Haifa|zh:海法|ja:ハイファ|ko:하이파|hi:हाइफ़ा|ar:حيفا|he:חיפה',
    'Jerusalem|es:Jerusalén|fr:Jérusalem|pt:Jerusalém|it:Gerusalemme|zh:耶路撒冷|ja:エルサレム|ko:예루살렘|hi:यरुशलम|ar:القدس|he:ירושלים',
    'Tel Aviv|zh:特拉维夫|ja:テルアビブ|ko:텔아비브|hi:तेल अवीव|ar:تل أبيب|he:תל אביב|Tel Aviv-Yafo',
  ],
  IN: [
    'Bengaluru|zh:班加罗尔|ja:ベンガルール|ko:벵갈루루|hi:बेंगलुरु|ar:بنغالور|he:בנגלור|Bangalore',
    'Chennai|zh:金奈|ja:チェンナイ|ko:첸나이|hi:चेन्नई|ar:تشيناي|he:צ׳נאי|Madras',
    'Gurugram|zh:古尔冈|ja:グルグラム|ko:구루그람|hi:गुरुग्राम|ar:غوروغرام|he:גורוגרם|Gurgaon',
    'Hyderabad|zh:海得拉巴|ja:ハイデラバード|ko:하이데라바드|hi:हैदराबाद|ar:حيدر آباد|he:היידראבאד',
    'Kolkata|es:Calcuta|fr,it:Calcutta|de:Kalkutta|pt:Calcutá|zh:加尔各答|ja:コルカタ|ko:콜카타|hi:कोलकाता|ar:كولكاتا|he:קולקטה',
    'Mumbai|zh:孟买|ja:ムンバイ|ko:뭄바이|hi:मुंबई|ar:مومباي|he:מומבאי|Bombay|Bombaim',
    'New Delhi|es:Nueva Delhi|de:Neu-Delhi|pt:Nova Délhi|it:Nuova Delhi|zh:新德里|ja:ニューデリー|ko:뉴델리|hi:नई दिल्ली|ar:نيودلهي|he:ניו דלהי|Delhi|दिल्ली',
    'Pune|zh:浦那|ja:プネー|ko:푸네|hi:पुणे|ar:بونه|he:פונה',
  ],
  IT: [
    'Bologna|es:Bolonia|fr:Bologne|pt:Bolonha|zh:博洛尼亚|ja:ボローニャ|ko:볼로냐|hi:बोलोन्या|ar:بولونيا|he:בולוניה',
    'Florence|es:Florencia|de:Florenz|pt:Florença|it:Firenze|zh:佛罗伦萨|ja:フィレンツェ|ko:피렌체|hi:फ़्लोरेंस|ar:فلورنسا|he:פירנצה',
    'Genoa|es:Génova|fr:Gênes|de:Genua|pt:Gênova|it:Genova|zh:热那亚|ja:ジェノヴァ|ko:제노바|hi:जेनोआ|ar:جنوة|he:ג׳נובה',
    'Milan|es:Milán|de:Mailand|pt:Milão|it:Milano|zh:米兰|ja:ミラノ|ko:밀라노|hi:मिलान|ar:ميلانو|he:מילאנו',
    'Naples|es,pt:Nápoles|de:Neapel|it:Napoli|zh:那不勒斯|ja:ナポリ|ko:나폴리|hi:नेपल्स|ar:نابولي|he:נאפולי',
    'Rome|es,pt,it:Roma|de:Rom|zh:罗马|ja:ローマ|ko:로마|hi:रोम|ar:روما|he:רומא',
    'Turin|es:Turín|pt:Turim|it:Torino|zh:都灵|ja:トリノ|ko:토리노|hi:ट्यूरिन|ar:تورينو|he:טורינו',
    'Venice|es:Venecia|fr:Venise|de:Venedig|pt:Veneza|it:Venezia|zh:威尼斯|ja:ヴェネツィア|ko:베네치아|hi:वेनिस|ar:البندقية|he:ונציה',
  ],
  JP: [
    'Chiba|zh:千叶|ja:千葉|ko:지바|hi:चिबा|ar:تشيبا|he:צ׳יבה',
    'Fukuoka|zh:福冈|ja:福岡|ko:후쿠오카|hi:फ़ुकुओका|ar:فوكوكا|he:פוקואוקה',
    'Kyoto|es:Kioto|pt:Quioto|zh,ja:京都|ko:교토|hi:क्योटो|ar:كيوتو|he:קיוטו',
    'Nagoya|zh,ja:名古屋|ko:나고야|hi:नागोया|ar:ناغويا|he:נגויה',
    'Osaka|zh,ja:大阪|ko:오사카|hi:ओसाका|ar:أوساكا|he:אוסקה',
    'Tokyo|es,de:Tokio|pt:Tóquio|zh:东京|ja:東京|ko:도쿄|hi:टोक्यो|ar:طوكيو|he:טוקיו|東京都',
    'Yokohama|zh:横滨|ja:横浜|ko:요코하마|hi:योकोहामा|ar:يوكوهاما|he:יוקוהמה',
  ],
  KE: ['Nairobi|pt:Nairóbi|zh:内罗毕|ja:ナイロビ|ko:나이로비|hi:नैरोबी|ar:نيروبي|he:ניירובי'],
  KR: [
    'Busan|zh,ja:釜山|ko:부산|hi:बुसान|ar:بوسان|he:בוסאן|Pusan',
    'Seoul|es:Seúl|fr:Séoul|pt,it:Seul|zh:首尔|ja:ソウル|ko:서울|hi:सियोल|ar:سيول|he:סיאול',
  ],
  KZ: ['Almaty|zh:阿拉木图|ja:アルマトイ|ko:알마티|hi:अल्माटी|ar:ألماتي|he:אלמטי|Алматы'],
  MA: [
    'Casablanca|zh:卡萨布兰卡|ja:カサブランカ|ko:카사블랑카|hi:कैसाब्लांका|ar:الدار البيضاء|he:קזבלנקה',
  ],
  MX: [
    'Mexico City|es:Ciudad de México|de:Mexiko-Stadt|pt:Cidade do México|it:Città del Messico|zh:墨西哥城|ja:メキシコシティ|ko:멕시코시티|hi:मेक्सिको सिटी|ar:مدينة مكسيكو|he:מקסיקו סיטי|CDMX',
  ],
  MY: [
    'Kuala Lumpur|zh:吉隆坡|ja:クアラルンプール|ko:쿠알라룸푸르|hi:कुआलालंपुर|ar:كوالالمبور|he:קואלה לומפור|KL',
  ],
  NG: ['Lagos|zh:拉各斯|ja:ラゴス|ko:라고스|hi:लागोस|ar:لاغوس|he:לאגוס'],
  NL: [
    'Amsterdam|es:Ámsterdam|pt:Amsterdã|zh:阿姆斯特丹|ja:アムステルダム|ko:암스테르담|hi:एम्स्टर्डम|ar:أمستردام|he:אמסטרדם',
    'Rotterdam|es:Róterdam|pt:Roterdã|zh:鹿特丹|ja:ロッテルダム|ko:로테르담|hi:रॉटरडैम|ar:روتردام|he:רוטרדם',
    'The Hague|es:La Haya|fr:La Haye|de:Den Haag|pt:Haia|it:L’Aia|zh:海牙|ja:ハーグ|ko:헤이그|hi:द हेग|ar:لاهاي|he:האג',
  ],
  NO: ['Oslo|zh:奥斯陆|ja:オスロ|ko:오슬로|hi:ओस्लो|ar:أوسلو|he:אוסלו'],
  NZ: [
    'Auckland|zh:奥克兰|ja:オークランド|ko:오클랜드|hi:ऑकलैंड|ar:أوكلاند|he:אוקלנד',
    'Wellington|zh:惠灵顿|ja:ウェリントン|ko:웰링턴|hi:वेलिंगटन|ar:ويلينغتون|he:ולינגטון',
  ],
  PH: ['Manila|fr:Manille|zh:马尼拉|ja:マニラ|ko:마닐라|hi:मनीला|ar:مانيلا|he:מנילה'],
  PL: [
    'Kraków|es,it:Cracovia|fr:Cracovie|de:Krakau|pt:Cracóvia|zh:克拉科夫|ja:クラクフ|ko:크라쿠프|hi:क्राकोव|ar:كراكوف|he:קרקוב|Cracow',
    'Warsaw|es:Varsovia|fr:Varsovie|de:Warschau|pt:Varsóvia|it:Varsavia|zh:华沙|ja:ワルシャワ|ko:바르샤바|hi:वारसॉ|ar:وارسو|he:ורשה|Warszawa',
  ],
  PT: [
    'Lisbon|es,pt:Lisboa|fr:Lisbonne|de:Lissabon|it:Lisbona|zh:里斯本|ja:リスボン|ko:리스본|hi:लिस्बन|ar:لشبونة|he:ליסבון',
    'Porto|es:Oporto|zh:波尔图|ja:ポルト|ko:포르투|hi:पोर्टो|ar:بورتو|he:פורטו',
  ],
  QA: ['Doha|zh:多哈|ja:ドーハ|ko:도하|hi:दोहा|ar:الدوحة|he:דוחה'],
  RO: [
    'Bucharest|es,fr,it:Bucarest|de:Bukarest|pt:Bucareste|zh:布加勒斯特|ja:ブカレスト|ko:부쿠레슈티|hi:बुखारेस्ट|ar:بوخارست|he:בוקרשט|București',
  ],
  RS: [
    'Belgrade|es,pt,it:Belgrado|de:Belgrad|zh:贝尔格莱德|ja:ベオグラード|ko:베오그라드|hi:बेलग्रेड|ar:بلغراد|he:בלגרד|Beograd',
  ],
  RU: [
    'Moscow|es:Moscú|fr,pt:Moscou|de:Moskau|it:Mosca|zh:莫斯科|ja:モスクワ|ko:모스크바|hi:मॉस्को|ar:موسكو|he:מוסקבה|Москва',
  ],
  SA: [
    'Jeddah|es:Yeda|fr:Djeddah|de:Dschidda|it:Gedda|zh:吉达|ja:ジッダ|ko:제다|hi:जेद्दा|ar:جدة|he:ג׳דה',
    'Riyadh|es,de,pt,it:Riad|fr:Riyad|zh:利雅得|ja:リヤド|ko:리야드|hi:रियाद|ar:الرياض|he:ריאד',
  ],
  SE: [
    'Gothenburg|es,pt:Gotemburgo|fr,de,it:Göteborg|zh:哥德堡|ja:ヨーテボリ|ko:예테보리|hi:गोथेनबर्ग|ar:غوتنبرغ|he:גטבורג',
    'Stockholm|es,pt:Estocolmo|it:Stoccolma|zh:斯德哥尔摩|ja:ストックホルム|ko:스톡홀름|hi:स्टॉकहोम|ar:ستوكهولم|he:סטוקהולם',
  ],
  SG: [
    'Singapore|es,de:Singapur|fr:Singapour|pt:Singapura|zh:新加坡|ja:シンガポール|ko:싱가포르|hi:सिंगापुर|ar:سنغافورة|he:סינגפור',
  ],
  TH: ['Bangkok|zh:曼谷|ja:バンコク|ko:방콕|hi:बैंकॉक|ar:بانكوك|he:בנגקוק|Banguecoque|กรุงเทพฯ'],
  TR: [
    'Istanbul|es:Estambul|pt:Istambul|zh:伊斯坦布尔|ja:イスタンブール|ko:이스탄불|hi:इस्तांबुल|ar:إسطنبول|he:איסטנבול',
  ],
  TW: ['Taipei|es:Taipéi|de:Taipeh|pt:Taipé|zh,ja:台北|ko:타이베이|hi:ताइपे|ar:تايبيه|he:טאיפיי'],
  UA: [
    'Kyiv|es,fr,pt,it:Kiev|de:Kyjiw|zh:基辅|ja:キーウ|ko:키이우|hi:कीव|ar:كييف|he:קייב|Kiew|Київ',
  ],
  US: [
    'Atlanta|zh:亚特兰大|ja:アトランタ|ko:애틀랜타|hi:अटलांटा|ar:أتلانتا|he:אטלנטה',
    'Austin|zh:奥斯汀|ja:オースティン|ko:오스틴|hi:ऑस्टिन|ar:أوستن|he:אוסטין',
    'Boston|zh:波士顿|ja:ボストン|ko:보스턴|hi:बोस्टन|ar:بوسطن|he:בוסטון',
    'Chicago|zh:芝加哥|ja:シカゴ|ko:시카고|hi:शिकागो|ar:شيكاغو|he:שיקגו',
    'Dallas|zh:达拉斯|ja:ダラス|ko:댈러스|hi:डलास|ar:دالاس|he:דאלאס',
    'Detroit|zh:底特律|ja:デトロイト|ko:디트로이트|hi:डेट्रॉइट|ar:ديترويت|he:דטרויט',
    'Houston|zh:休斯敦|ja:ヒューストン|ko:휴스턴|hi:ह्यूस्टन|ar:هيوستن|he:יוסטון',
    'Las Vegas|zh:拉斯维加斯|ja:ラスベガス|ko:라스베이거스|hi:लास वेगास|ar:لاس فيغاس|he:לאס וגאס|Vegas',
    'Los Angeles|es:Los Ángeles|zh:洛杉矶|ja:ロサンゼルス|ko:로스앤젤레스|hi:लॉस एंजेलिस|ar:لوس أنجلوس|he:לוס אנג׳לס',
    'Miami|zh:迈阿密|ja:マイアミ|ko:마이애미|hi:मियामी|ar:ميامي|he:מיאמי|Miami Beach',
    'New Orleans|es:Nueva Orleans|fr:La Nouvelle-Orléans|pt:Nova Orleans|zh:新奥尔良|ja:ニューオーリンズ|ko:뉴올리언스|hi:न्यू ऑरलियन्स|ar:نيو أورلينز|he:ניו אורלינס',
    'New York|es:Nueva York|pt:Nova York|zh:纽约|ja:ニューヨーク|ko:뉴욕|hi:न्यूयॉर्क|ar:نيويورك|he:ניו יורק|New York City|NYC|NY|Nova Iorque',
    'Orlando|zh:奥兰多|ja:オーランド|ko:올랜도|hi:ऑरलैंडो|ar:أورلاندو|he:אורלנדו',
    'Philadelphia|es,it:Filadelfia|fr:Philadelphie|pt:Filadélfia|zh:费城|ja:フィラデルフィア|ko:필라델피아|hi:फ़िलाडेल्फ़िया|ar:فيلادلفيا|he:פילדלפיה',
    'San Diego|zh:圣迭戈|ja:サンディエゴ|ko:샌디에이고|hi:सैन डिएगो|ar:سان دييغو|he:סן דייגו',
    'San Francisco|pt:São Francisco|zh:旧金山|ja:サンフランシスコ|ko:샌프란시스코|hi:सैन फ्रांसिस्को|ar:سان فرانسيسكو|he:סן פרנסיסקו|SF',
    'Seattle|zh:西雅图|ja:シアトル|ko:시애틀|hi:सिएटल|ar:سياتل|he:סיאטל',
    'Washington|zh:华盛顿|ja:ワシントン|ko:워싱턴|hi:वाशिंगटन|ar:واشنطن|he:וושינגטון|Washington, D.C.|DC',
  ],
  VN: [
    'Hanoi|es,pt:Hanói|fr:Hanoï|zh:河内|ja:ハノイ|ko:하노이|hi:हनोई|ar:هانوي|he:האנוי',
    'Ho Chi Minh City|es:Ciudad Ho Chi Minh|fr:Hô Chi Minh-Ville|de:Ho-Chi-Minh-Stadt|pt:Cidade de Ho Chi Minh|zh:胡志明市|ja:ホーチミン|ko:호찌민|hi:हो ची मिन्ह सिटी|ar:مدينة هو تشي منه|he:הו צ׳י מין סיטי|Saigon',
  ],
  ZA: [
    'Cape Town|es:Ciudad del Cabo|fr:Le Cap|de:Kapstadt|pt:Cidade do Cabo|it:Città del Capo|zh:开普敦|ja:ケープタウン|ko:케이프타운|hi:केप टाउन|ar:كيب تاون|he:קייפטאון',
    'Johannesburg|es:Johannesburgo|pt:Joanesburgo|zh:约翰内斯堡|ja:ヨハネスブルグ|ko:요하네스버그|hi:जोहान्सबर्ग|ar:جوهانسبرغ|he:יוהנסבורג',
  ],
};
