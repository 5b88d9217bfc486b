import { splitTerms } from '../../patterns.js';
import {
  AUXILIARY,
  DEFINITE_NOUN,
  DETERMINER,
  DOCUMENT_NOUN,
  MEETING_NOUN,
  PREPOSITION,
  STATE_VERB,
  VERB,
} from './lexicon.js';

const COMMON_WORDS = new Set(
  splitTerms(`access, ad, adhesive, advice, agency, agent, agile, air, aircraft, airline, airport,
    alert, algorithm, allergen, also, aluminium, aluminum, analyst, angel, animal,
    antibody, apparel, art, asset, audit, auto, autumn, await, award, baby, back,
    backend, bad, bakery, bank, barcode, basketball, batch, battery, beauty, benefit,
    best, better, beverage, bid, big, bike, bill, bio, biogas, biomarker, biotech,
    blade, blockchain, blog, blood, boat, body, boiler, bond, bonus, border, both,
    bottle, box, brain, branch, brand, bridge, broadband, broker, budget, bulk, bus,
    business, buyer, cable, campus, cancer, capital, car, carbon, card, care, career,
    cargo, case, cash, cell, cement, ceramic, chain, challenge, change, channel,
    charger, charity, cheap, cheaper, chemistry, child, childcare, children, chip,
    churn, circular, city, civil, claim, class, clean, client, climate, clinic, cloud,
    cluster, co, coach, cold, college, commerce, company, compute, computer, concern,
    concrete, consumer, container, content, control, core, corporate, cost, council,
    country, course, court, craft, crane, credit, crew, cricket, crisis, crop, cross,
    crypto, current, custom, customer, cyber, cyberattack, cybersecurity, dairy,
    database, day, deadline, deal, debt, deep, defence, defense, delay, delivery,
    demand, depot, design, desk, developer, device, diabetes, diet, direct, disaster,
    discount, disease, district, doctor, dog, domain, donor, door, downtime, drive, driver, drone,
    drug, due, duty, e, early, earth, eco, ecommerce, edge, elder, emission, employee,
    employer, end, endpoint, energy, engine, engineer, enterprise, entry, error, escrow,
    event, exam, exchange, exit, expense, expert, export, fabric, fabrication, family,
    farm, farmer, fashion, fast, faster, feature, fee, feedback, fertiliser, fertilizer,
    festival, few, fiber, fibre, field, film, finance, fine, fintech, fire, first, fish,
    fit, flight, flood, floor, flow, food, football, foreign, forest, forklift, founder,
    franchise, fraud, free, freight, fresh, frontend, fruit, fuel, full, fund,
    furniture, game, gap, garden, gas, gave, gene, glass, goal, golf, good, grad,
    graduate, grant, graph, great, green, greenhouse, grid, ground, group, growth,
    guard, guest, gym, handover, hardware, he, health, healthcare, heat, heavy, high,
    hire, holiday, home, hotel, house, how, human, hybrid, hydrogen, idea, if, image,
    impact, import, inbound, incident, index, indoor, influencer, insight, interior,
    intern, internet, inventory, inverter, investor, issue, it, item, job, joint,
    journey, junior, just, kid, kitchen, knowledge, label, labor, labour, lack, land,
    language, large, laser, late, latest, law, layoff, layout, lead, lean, learner,
    lease, legacy, legal, leisure, lender, level, library, life, lifecycle, light,
    limit, line, liquid, lithium, live, load, loan, local, long, loss, low, lower,
    loyalty, luxury, machine, main, major, many, marathon, margin, marine, market,
    marketplace, mass, master, maybe, meat, media, member, memory, mental, mentor, menu,
    merchant, met, metal, meter, method, microgrid, microservice, mid, milk, mineral,
    mobile, modern, modular, money, mortgage, motor, move, much, multi, museum, music,
    nature, net, network, new, news, next, night, noise, non, not, nothing, now,
    nuclear, nurse, observer, ocean, off, offline, offshore, oil, old, once, online,
    onshore, open, operator, order, other, outage, outbound, outlook, output, own,
    packet, paid, pain, paint, parcel, parent, part, partner, passenger, patent, path,
    patient, pay, payroll, peak, peer, people, perhaps, permit, pet, pharma, phase,
    phone, pipe, pipeline, plane, plastic, player, podcast, point, policy, polymer,
    pool, port, post, power, practice, pre, premium, press, price, print, printer,
    privacy, private, pro, problem, profit, property, protein, protocol, provider,
    public, pump, quantum, query, question, quick, race, radio, rail, range, rate, raw,
    re, reach, real, recent, reform, release, remit, remote, rent, rental, repair,
    research, reseller, resource, restaurant, retail, retailer, retrofit, revenue,
    review, reward, right, risk, road, robot, rollout, roof, rooftop, room, route, rule,
    runway, rural, safety, said, salary, sale, same, sat, satellite, saw, scale, scan,
    school, scope, scrap, screen, sea, search, season, seat, second, seed, self, seller,
    semiconductor, senior, sensor, sent, server, service, she, shelf, shift, ship, shop,
    shopper, shore, short, single, size, skill, sleep, slow, small, smart, software,
    soil, solar, solid, something, sound, source, space, spare, speaker, speech, speed,
    spoke, sponsor, sport, spring, stack, staff, stage, standard, startup, state, steel,
    stock, storage, story, stream, street, structure, student, style, subsidy, success,
    summer, supplier, supply, support, surgery, survey, sustain, switch, talent, tank,
    target, tariff, task, tax, teacher, tech, telecom, telehealth, tenant, term,
    textile, thank, thanks, therapy, there, thesis, they, third, threat, ticket, tier,
    timber, time, tip, token, told, tool, topic, town, toy, track, trade, traffic,
    trail, train, transfer, transit, transport, travel, tree, trend, trial, trip, truck,
    trust, turbine, unit, upgrade, upsell, uptime, urban, usage, user, utility, vaccine,
    value, valve, vehicle, vendor, venture, version, view, visa, vision, voice, volume,
    wage, wait, wallet, warranty, waste, water, way, we, wealth, weather, web, week,
    weekend, weight, what, where, whether, which, white, who, wholesale, why, wind,
    wine, winter, wireless, women, wood, worker, workflow, workforce, workplace, world,
    year, yield, you, youth, zero`),
);

const LEXICON_WORD = new RegExp(
  `^(?:${[AUXILIARY, DEFINITE_NOUN, DETERMINER, DOCUMENT_NOUN, MEETING_NOUN, PREPOSITION, STATE_VERB, VERB].join('|')})$`,
);
const COMMON_SUFFIX =
  /...(?:ing|[st]ion|ment|ity|ness|ship|[ae]nc[ey]|ics?|ogy|egy|omy|ive|[ai]ble|ous|ful|less|ture|[cinrtu]al|ed|ly|[ao]ry|ism)$/;
const NAMES_WITH_COMMON_SUFFIX = new Set(
  splitTerms(`accenture, ahmed, alfred, anthropic, arabic, arctic, atlantic, baltic, beijing, boeing,
  calgary, chongqing, corning, elastic, emily, fidelity, florence, gregory, italy, kelly, lawrence,
  medtronic, mohamed, mohammed, nanjing, nordic, nordics, notion, olympic, olympics, pacific,
  panasonic, sally, sicily, wyoming, zoom`),
);

/** Tells whether a lower-case `word` is known not to be a name. Unknown words count as names. */
export function isCommonWord(word) {
  if (NAMES_WITH_COMMON_SUFFIX.has(word)) return false;
  return [word, word.replace(/s$/, ''), word.replace(/ies$/, 'y')].some(
    (form) => COMMON_WORDS.has(form) || LEXICON_WORD.test(form) || COMMON_SUFFIX.test(form),
  );
}
