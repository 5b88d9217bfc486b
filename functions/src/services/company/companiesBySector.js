/** Well-known organizations as `name|other name=domain`. The list is model-written. */
export const COMPANIES_BY_SECTOR = {
  aerospace: `Airbus=airbus.com; Boeing=boeing.com; Lockheed Martin=lockheedmartin.com;
    Northrop Grumman=northropgrumman.com; RTX|Raytheon=rtx.com; BAE Systems=baesystems.com;
    Thales=thalesgroup.com; Safran=safran-group.com; Embraer=embraer.com; SpaceX=spacex.com;
    Bombardier=bombardier.com; Dassault Aviation=dassault-aviation.com; Blue Origin=blueorigin.com;
    GE Aerospace=geaerospace.com; MTU Aero Engines=mtu.de; Elbit Systems=elbitsystems.com`,
  agriculture: `John Deere|Deere=deere.com; Cargill=cargill.com; Syngenta=syngenta.com;
    Corteva=corteva.com; Yara=yara.com; Nutrien=nutrien.com; AGCO=agcocorp.com; CLAAS=claas.com;
    Kubota=kubota.com; Bunge=bunge.com; Archer Daniels Midland=adm.com; Netafim=netafim.com`,
  automotive: `Toyota|Toyota Motor|トヨタ自動車=toyota.com; Volkswagen=volkswagen-group.com;
    BMW|BMW Group=bmwgroup.com; Mercedes-Benz=mercedes-benz.com; Audi=audi.com; Porsche=porsche.com;
    Ford|Ford Motor=ford.com; General Motors=gm.com; Tesla=tesla.com; Stellantis=stellantis.com;
    Renault=renaultgroup.com; Honda|本田技研工業=honda.com; Nissan|日産自動車=nissan-global.com;
    Hyundai Motor|현대자동차=hyundai.com; Kia|기아=kia.com; BYD|比亚迪=byd.com; Denso=denso.com;
    Volvo Cars=volvocars.com; Continental=continental.com; ZF Friedrichshafen=zf.com;
    Valeo=valeo.com; Michelin=michelin.com; Tata Motors=tatamotors.com; Ferrari=ferrari.com`,
  construction: `Vinci=vinci.com; Bouygues=bouygues.com; Skanska=skanska.com; Bechtel=bechtel.com;
    Hochtief=hochtief.com; Strabag=strabag.com; Ferrovial=ferrovial.com; AECOM=aecom.com;
    Arup=arup.com; Holcim=holcim.com; Cemex=cemex.com; Saint-Gobain=saint-gobain.com; Hilti=hilti.com;
    Larsen & Toubro=larsentoubro.com; Heidelberg Materials=heidelbergmaterials.com; WSP=wsp.com`,
  consulting: `Accenture=accenture.com; Deloitte=deloitte.com; PwC|PricewaterhouseCoopers=pwc.com;
    EY|Ernst & Young=ey.com; KPMG=kpmg.com; McKinsey=mckinsey.com; Bain=bain.com;
    BCG|Boston Consulting Group=bcg.com; Capgemini=capgemini.com; Roland Berger=rolandberger.com;
    Oliver Wyman=oliverwyman.com; Kearney=kearney.com; Gartner=gartner.com; Infosys=infosys.com;
    Tata Consultancy Services=tcs.com; Wipro=wipro.com; Cognizant=cognizant.com;
    Booz Allen Hamilton=boozallen.com; Randstad=randstad.com; Adecco=adeccogroup.com`,
  education: `MIT|Massachusetts Institute of Technology=mit.edu; Stanford University=stanford.edu;
    Harvard University=harvard.edu; University of Oxford=ox.ac.uk; ETH Zürich=ethz.ch;
    University of Cambridge=cam.ac.uk; Technische Universität München=tum.de; INSEAD=insead.edu;
    University of Tokyo|東京大学=u-tokyo.ac.jp; Tsinghua University|清华大学=tsinghua.edu.cn;
    Pearson=pearson.com; Coursera=coursera.org; Duolingo=duolingo.com; Udemy=udemy.com`,
  energy: `Shell=shell.com; BP=bp.com; ExxonMobil=exxonmobil.com; Chevron=chevron.com; Eni=eni.com;
    TotalEnergies=totalenergies.com; Equinor=equinor.com; Aramco|Saudi Aramco|أرامكو=aramco.com;
    ADNOC=adnoc.ae; Petrobras=petrobras.com.br; Repsol=repsol.com; Enel=enel.com; EDF=edf.fr;
    Engie=engie.com; Iberdrola=iberdrola.com; E.ON=eon.com; RWE=rwe.com; EnBW=enbw.com;
    Uniper=uniper.energy; Vattenfall=vattenfall.com; Ørsted=orsted.com; Vestas=vestas.com;
    Siemens Energy=siemens-energy.com; GE Vernova=gevernova.com; Schneider Electric=se.com;
    NextEra Energy=nexteraenergy.com; First Solar=firstsolar.com; SLB|Schlumberger=slb.com;
    Baker Hughes=bakerhughes.com; CATL|宁德时代=catl.com; SolarEdge=solaredge.com; Masdar=masdar.ae`,
  finance: `JPMorgan|JPMorgan Chase=jpmorganchase.com; Goldman Sachs=goldmansachs.com;
    Morgan Stanley=morganstanley.com; Bank of America=bankofamerica.com; Citi|Citigroup=citigroup.com;
    Wells Fargo=wellsfargo.com; BlackRock=blackrock.com; HSBC=hsbc.com; Barclays=barclays.com;
    Deutsche Bank=db.com; Commerzbank=commerzbank.de; UBS=ubs.com; BNP Paribas=bnpparibas.com;
    Société Générale=societegenerale.com; Santander|Banco Santander=santander.com; BBVA=bbva.com;
    ING=ing.com; UniCredit=unicreditgroup.eu; Standard Chartered=sc.com; Allianz=allianz.com;
    AXA=axa.com; Munich Re=munichre.com; Visa=visa.com; Mastercard=mastercard.com;
    American Express=americanexpress.com; PayPal=paypal.com; Stripe=stripe.com; Adyen=adyen.com;
    Revolut=revolut.com; Klarna=klarna.com; Nubank=nubank.com.br; Itaú|Itaú Unibanco=itau.com.br;
    HDFC Bank=hdfcbank.com; ICICI Bank=icicibank.com; DBS Bank=dbs.com; MUFG=mufg.jp;
    Emirates NBD=emiratesnbd.com; Sequoia Capital=sequoiacap.com; Andreessen Horowitz=a16z.com`,
  food: `Nestlé=nestle.com; PepsiCo=pepsico.com; Coca-Cola=coca-colacompany.com; Danone=danone.com;
    Mondelēz=mondelezinternational.com; Kraft Heinz=kraftheinzcompany.com; Ferrero=ferrero.com;
    Barilla=barilla.com; Heineken=heineken.com; AB InBev=ab-inbev.com; Diageo=diageo.com;
    Starbucks=starbucks.com; McDonald's=mcdonalds.com; General Mills=generalmills.com`,
  government: `European Commission=europa.eu; United Nations=un.org; World Bank=worldbank.org;
    OECD=oecd.org; World Health Organization=who.int; NASA=nasa.gov; GIZ=giz.de; JETRO=jetro.go.jp;
    International Monetary Fund=imf.org; International Energy Agency=iea.org`,
  healthcare: `Pfizer=pfizer.com; Johnson & Johnson=jnj.com; Roche=roche.com; Novartis=novartis.com;
    AstraZeneca=astrazeneca.com; GSK|GlaxoSmithKline=gsk.com; Sanofi=sanofi.com; Bayer=bayer.com;
    Novo Nordisk=novonordisk.com; Eli Lilly=lilly.com; AbbVie=abbvie.com; Abbott=abbott.com;
    Amgen=amgen.com; Takeda=takeda.com; Teva=tevapharm.com; Medtronic=medtronic.com;
    Siemens Healthineers=siemens-healthineers.com; GE HealthCare=gehealthcare.com;
    Philips=philips.com; Stryker=stryker.com; Fresenius=fresenius.com; Mayo Clinic=mayoclinic.org;
    Boehringer Ingelheim=boehringer-ingelheim.com; Thermo Fisher Scientific=thermofisher.com`,
  legal: `Baker McKenzie=bakermckenzie.com; DLA Piper=dlapiper.com; Dentons=dentons.com;
    Clifford Chance=cliffordchance.com; Latham & Watkins=lw.com; Kirkland & Ellis=kirkland.com;
    Linklaters=linklaters.com; Freshfields=freshfields.com; White & Case=whitecase.com`,
  logistics: `DHL=dhl.com; FedEx=fedex.com; UPS|United Parcel Service=ups.com; Maersk=maersk.com;
    Kuehne + Nagel|Kühne + Nagel=kuehne-nagel.com; DSV=dsv.com; CMA CGM=cma-cgm.com;
    Hapag-Lloyd=hapag-lloyd.com; DP World=dpworld.com; Dachser=dachser.com; Aramex=aramex.com;
    Flexport=flexport.com; Deutsche Bahn=deutschebahn.com; Nippon Express=nipponexpress.com`,
  manufacturing: `Siemens=siemens.com; Bosch|Robert Bosch=bosch.com; ABB=abb.com; 3M=3m.com;
    Honeywell=honeywell.com; Caterpillar=caterpillar.com; BASF=basf.com; Dow=dow.com;
    thyssenkrupp=thyssenkrupp.com; ArcelorMittal=arcelormittal.com; Hitachi|日立製作所=hitachi.com;
    Mitsubishi Electric|三菱電機=mitsubishielectric.com; Panasonic|パナソニック=panasonic.com;
    KUKA=kuka.com; Festo=festo.com; TRUMPF=trumpf.com; Foxconn=foxconn.com; Henkel=henkel.com;
    Rockwell Automation=rockwellautomation.com; Atlas Copco=atlascopco.com; Alstom=alstom.com;
    Procter & Gamble=pg.com; Unilever=unilever.com; SABIC=sabic.com; POSCO|포스코=posco.com`,
  marketing: `WPP=wpp.com; Publicis|Publicis Groupe=publicisgroupe.com; Dentsu|電通=dentsu.com;
    Ogilvy=ogilvy.com; Havas=havas.com; Edelman=edelman.com; Nielsen=nielsen.com; Ipsos=ipsos.com;
    Kantar=kantar.com; Criteo=criteo.com; The Trade Desk=thetradedesk.com`,
  media: `Netflix=netflix.com; Disney|Walt Disney=thewaltdisneycompany.com; Spotify=spotify.com;
    BBC=bbc.com; Bloomberg=bloomberg.com; Reuters=reuters.com; New York Times=nytimes.com;
    Financial Times=ft.com; Bertelsmann=bertelsmann.com; Axel Springer=axelspringer.com;
    Warner Bros. Discovery=wbd.com; Nintendo|任天堂=nintendo.com; Ubisoft=ubisoft.com;
    Electronic Arts=ea.com; Al Jazeera=aljazeera.com`,
  'real-estate': `CBRE=cbre.com; JLL|Jones Lang LaSalle=jll.com; Colliers=colliers.com;
    Cushman & Wakefield=cushmanwakefield.com; Savills=savills.com; Knight Frank=knightfrank.com;
    RE/MAX=remax.com; Keller Williams=kw.com; Coldwell Banker=coldwellbanker.com; Emaar=emaar.com;
    Century 21=century21.com; Prologis=prologis.com; Vonovia=vonovia.com; Zillow=zillow.com`,
  retail: `Walmart=walmart.com; Amazon=amazon.com; Costco=costco.com; IKEA=ikea.com; eBay=ebay.com;
    Carrefour=carrefour.com; Tesco=tesco.com; Zalando=zalando.com; Inditex=inditex.com; H&M=hm.com;
    Nike=nike.com; adidas=adidas.com; LVMH=lvmh.com; L'Oréal=loreal.com; Rakuten|楽天=rakuten.com;
    Alibaba|阿里巴巴=alibabagroup.com; Mercado Libre=mercadolibre.com; Flipkart=flipkart.com;
    Home Depot=homedepot.com; Decathlon=decathlon.com; Coupang|쿠팡=coupang.com`,
  technology: `Google=google.com; Microsoft=microsoft.com; Apple=apple.com; Meta=meta.com;
    IBM=ibm.com; Oracle=oracle.com; SAP=sap.com; Salesforce=salesforce.com; Adobe=adobe.com;
    Intel=intel.com; AMD=amd.com; NVIDIA=nvidia.com; Qualcomm=qualcomm.com; Broadcom=broadcom.com;
    Cisco|Cisco Systems=cisco.com; Dell|Dell Technologies=dell.com; HP=hp.com; ASML=asml.com;
    Hewlett Packard Enterprise=hpe.com; Lenovo|联想=lenovo.com; Sony|ソニー=sony.com; TSMC=tsmc.com;
    Samsung|Samsung Electronics|삼성전자=samsung.com; LG Electronics|LG전자=lg.com; NEC=nec.com;
    Fujitsu|富士通=fujitsu.com; NTT DATA=nttdata.com; Tencent|腾讯=tencent.com; Xiaomi|小米=mi.com;
    ByteDance|字节跳动=bytedance.com; Infineon=infineon.com; ServiceNow=servicenow.com;
    Workday=workday.com; Atlassian=atlassian.com; Shopify=shopify.com; HubSpot=hubspot.com;
    Snowflake=snowflake.com; Databricks=databricks.com; Cloudflare=cloudflare.com; Zoho=zoho.com;
    Datadog=datadoghq.com; MongoDB=mongodb.com; GitHub=github.com; GitLab=gitlab.com; Uber=uber.com;
    Red Hat=redhat.com; JetBrains=jetbrains.com; Twilio=twilio.com; Autodesk=autodesk.com;
    Palo Alto Networks=paloaltonetworks.com; CrowdStrike=crowdstrike.com; LinkedIn=linkedin.com;
    Check Point=checkpoint.com; Dassault Systèmes=3ds.com; Figma=figma.com; Canva=canva.com`,
  telecom: `AT&T=att.com; Verizon=verizon.com; T-Mobile=t-mobile.com; Vodafone=vodafone.com;
    Deutsche Telekom=telekom.com; Orange=orange.com; Telefónica=telefonica.com; BT Group=bt.com;
    Ericsson=ericsson.com; Nokia=nokia.com; Huawei|华为|华为技术=huawei.com; Swisscom=swisscom.ch;
    Telstra=telstra.com.au; Singtel=singtel.com; KDDI=kddi.com; SK Telecom=sktelecom.com;
    Airtel|Bharti Airtel=airtel.in; Reliance Jio=jio.com; Telenor=telenor.com; Ooredoo=ooredoo.com`,
  travel: `Airbnb=airbnb.com; Booking.com=booking.com; Expedia=expedia.com; Marriott=marriott.com;
    Hilton=hilton.com; Hyatt=hyatt.com; Accor=accor.com; TUI=tuigroup.com; Amadeus=amadeus.com;
    Lufthansa=lufthansa.com; Air France=airfrance.com; KLM=klm.com; Emirates=emirates.com;
    Qatar Airways=qatarairways.com; Delta Air Lines=delta.com; United Airlines=united.com;
    British Airways=britishairways.com; Singapore Airlines=singaporeair.com; Ryanair=ryanair.com`,
};
