import { createTermPattern, findMatchingKey } from '../patterns.js';

// The first match wins: a "Sales Engineer" sells and a "PhD Student" studies.
const TITLE_PATTERNS = {
  student: createTermPattern(`student(?! (?:services|success|affairs|recruitment)), studentin,
    undergraduate, graduate$, (?:phd|mba|msc|doctoral) candidate, intern, trainee, job ?seeker,
    estudiante, étudiante?, stagiaire, werkstudent(?:in)?, doktorand(?:in)?, absolvent(?:in)?,
    estudante, estagiári[oa], studente(?:ssa)?, 学生, 研究生, 院生, 학생, छात्र, طالب, סטודנט`),
  recruiter:
    createTermPattern(`recruit\\w*, talent, headhunter, hr, chro, human resources, staffing,
    hiring, early careers, university relations, head of people,
    people (?:partner|operations|officer|lead|& culture|and culture), reclutador\\w*, rrhh, rh,
    recursos humanos, ressources humaines, recrut\\w+, personal(?:referent|leit|berat)\\w*,
    risorse umane, 招聘, 人力资源, 人事, 採用, 채용, 인사, भर्ती, توظيف, موارد بشرية, الموارد البشرية,
    גיוס, משאבי אנוש`),
  investor:
    createTermPattern(`investor(?! relations), investorin, vc, venture (?:partner|capital\\w*),
    general partner, angel, investment (?:manager(?:in)?|director|partner|associate|analyst|principal|officer),
    inversor\\w*, de inversi[oó]n\\w*,
    d.investissements?, de investimentos?, inversionista, investisseu\\w+, investidor\\w*, investit(?:ore|rice), 投资, 投資,
    투자, 심사역, निवेशक, مستثمر, משקיע`),
  press: createTermPattern(`journalist\\w*, reporter\\w*, editor, correspondent, columnist,
    podcast\\w*, blogger, (?:staff|senior|contributing|freelance) writer, periodista,
    rédact(?:eur|rice), \\w*redakteur\\w*, jornalista, giornalista, 记者, 編集, 記者, 기자, पत्रकार,
    صحفي, עיתונא`),
  official: createTermPattern(`minister, ministr[eoa], mayor, senator, commissioner, councill?or,
    (?<!brand )ambassador, attaché, secretary of state, civil servant, member of parliament,
    policy (?:officer|advis[eo]r), bürgermeister\\w*, staatssekretär\\w*, alcalde\\w*, maire, sindaco,
    市长, 市長, 議員, 사무관, मंत्री, وزير, سفير, שגריר`),
  academic: createTermPattern(`professor\\w*, prof, lecturer, postdoc\\w*, dean, research fellow,
    (?<!(?:ux|user|market) )researcher, research scientist, principal investigator, profesor\\w*,
    investigador\\w*, professeure?, chercheu\\w+, wissenschaftl\\w+, pesquisador\\w*,
    ricercat(?:ore|rice), 教授, 研究员, 研究員, 교수, प्रोफेसर, शोधकर्ता, باحث, أستاذ, פרופסור, חוקר`),
  founder: createTermPattern(`(?:co)?founder, \\w*gründer\\w*, (?:co)?fundador\\w*,
    (?:co)?fondat(?:eur|rice|ore), 创始人, 創業者, 창업자, संस्थापक, مؤسس, מייסד`),
  buyer: createTermPattern(`buyer, procurement, purchasing, sourcing, category manager,
    eink[aä]uf\\w*, compras, comprador\\w*, achats?, acheteu\\w+, acquisti, 采购, 購買, 調達, 구매,
    खरीद, مشتريات, רכש`),
  partnerships: createTermPattern(`partnerships?, alliances?, channel, ecosystem, partner manager,
    alianzas, partenariats?, partnerschaften, kooperationen, parcerias, 渠道, アライアンス, 제휴,
    साझेदारी, شراكات, שותפויות`),
  sales: createTermPattern(`sales, account (?:executive|manager|director), business development,
    bdr, sdr, cro, revenue officer, commerciale?, comercial, \\w*vertrieb\\w*, verkauf\\w*, ventas,
    ventes, vendas, vendite, 销售, 営業, 영업, बिक्री, مبيعات, מכירות`),
  technical: createTermPattern(`engineer\\w*, developer, programmer, devops, sre, cto, tech lead,
    technical, technology officer, data scientist, (?:software|solutions?|cloud|data) architect,
    \\w*ingenieur\\w*, \\w*entwickler\\w*, ingenier[oa], ingénieure?, développeu\\w+, engenheir[oa],
    ingegnere, 工程师, エンジニア, 技術, 엔지니어, 개발자, इंजीनियर, مهندس, מהנדס`),
  executive: createTermPattern(`ceo, chief executive, (?<!product )owner, (?<!vice.)president,
    managing director, geschäftsführer\\w*, director(?:a)? general, pdg, amministratore delegato,
    总经理, 代表取締役, 대표, الرئيس التنفيذي, מנכ`),
};

const FUND_NAME =
  createTermPattern(`capital, ventures?, vc, fund, equity, invest(?:ments?)?, angels,
  sequoia, accel, a16z, andreessen, greylock, lightspeed, kleiner, bessemer, atomico, balderton,
  northzone, partech, earlybird, y combinator, softbank, family office, 资本, 创投, キャピタル, ベンチャーズ, 벤처스`);
const FUND_TITLE =
  createTermPattern(`partner(?:in)?, principal$, associate$, analyst$, scout, [gl]p,
  managing director, s[oó]ci[oa], associée?, 合伙人, パートナー, 파트너, पार्टनर, شريك, שות[ףפ]`);

/** Returns the role that a card's `title` and `company` indicate, or null. */
export function classifyRole({ title, company }) {
  const role = findMatchingKey(TITLE_PATTERNS, title);
  const isFundManager = FUND_NAME.test(company ?? '') && FUND_TITLE.test(title ?? '');
  return isFundManager && [null, 'executive', 'founder'].includes(role) ? 'investor' : role;
}
