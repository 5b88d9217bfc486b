import { joinAlternatives } from '../../patterns.js';

// Each export is a non-capturing regular expression group.

export const DELIVERY_VERB = joinAlternatives(`send over, send through, send across, send, resend,
  share, e-?mail, mail, forward, ship, provide, put together, prepare, draft, write up, pass on`);

/** Verbs that are not also nouns, so that any of their forms indicates a clause. */
export const UNAMBIGUOUS_VERB =
  joinAlternatives(`accept, acquire, add, adjust, agree, allow, analyze,
  announce, apologi[sz]e, apply, approve, arrive, ask, assess, attach, attend, become, begin, believe, bring,
  buy, cancel, choose, cite, clarify, close, collect, come, confirm, consider, continue, create, decide,
  define, deliver, depend, deploy, develop, enable, enjoy, enter, escalate, evaluate, expand, expect,
  expedite, expire, explain, explore, extend, fail, feel, find, get, give, grow, happen, hate, identify,
  implement, improve, install, integrate, invest, join, keep, know, learn, lend, lose, maintain, make,
  manage, migrate, negotiate, notify, operate, oversee, prefer, produce, publish, receive, reduce,
  rely, remove, renew, replace, require, reschedule, resolve, retire, rewrite, save, say, seek, sell, send, serve,
  solve, speak, suggest, tailor, take, teach, tell, think, understand, validate, want, write`);

export const VERB = joinAlternatives(`${DELIVERY_VERB}, ${UNAMBIGUOUS_VERB},
  answer, arrange, book, build, calculate, call, catch, chase, chat, check, circle, co-\\w+,
  collaborate, compare, complete, connect, contact, coordinate, demo, dig, discuss, do,
  double-check, drop, estimate, figure, file(?= \S+ (?:request|report|ticket)), fill, finali[sz]e, finish, fix, follow, go, grab, have,
  help, hold, hop, host, intro, introduce, investigate, invite, jump, kick, let, line, look, loop, meet,
  message, mock, nominate, offer, order, organi[sz]e, outline, pass, phone, pick, ping, pitch, plan, play,
  point, post, present, propose, pull, put, quote, raise, reach, read, recommend, reconnect,
  refer, register, remind, reply, reserve, respond, return, review, revisit, revise, ring, run,
  schedule, scope, see, set, show, sign, sketch, sort, start, stay, stop, submit, swap, sync, talk,
  test, text, touch, try, update, upload, verify, visit, walk, work`);

export const IRREGULAR_PAST =
  joinAlternatives(`became, began, bought, broke, brought, came, chose, fell, felt,
  found, gave, got, grew, knew, left, lost, made, met, quit, ran, rose, said, saw, sent, sold, spent, spoke,
  thought, told, took, went, won, wrote`);

export const MEETING_NOUN = joinAlternatives(`call, meeting, demo, demonstration, coffee, lunch,
  dinner, breakfast, drinks?, beers?, chat, visit, tour, workshop, interview, walk-?through,
  catch-up, check-in, session, sync, deep.dive, kick-?off, zoom, phone screen, appointment,
  briefing, conversation, discussion, consultation, training, tasting`);

export const PERSONAL_DOCUMENT = joinAlternatives(
  'CV, r[eé]sum[eé], portfolio, application, transcript, cover letter, availability, bio, GitHub',
);

/** Things that do not exist until someone makes them, so they take "a". */
export const NEW_DOCUMENT = joinAlternatives(`quote, quotation, proposal, offer, estimate, sample,
  invite, invitation, summary, overview, update, draft, comparison, outline, breakdown, copy, list,
  recap, reminder, note, e-?mail, message, account, licen[cs]e, mock-?up, prototype, reference,
  recommendation, request, ticket, sandbox`);

export const EXISTING_DOCUMENT = joinAlternatives(`deck, slides, presentation, results, report,
  (?:white ?)?paper, preprint, article, study, link, contract, agreement, NDA, MOU, SOW, LOI, RFP,
  RFQ, brochure, catalog(?:ue)?, \\w*sheet, specs?, specifications?, one-pager, price list, agenda,
  description, recording, video, docs?, documents?, documentation, details, info, figures, numbers,
  metrics, model, roadmap, plan, kit, guide, checklist, template, form, questionnaire, drawings,
  requirements, dataset, repo, code, calculator, analysis, timeline, invoice, brief, PDF, photos?,
  rate card, certificates?, table, forecast, benchmarks?, manual, book, login, key, abstract,
  chapter, thesis, flyer, menu, schedule, syllabus, JD, PO, SLA, MSA, DPA, calculation, memo, posting`);

export const DOCUMENT_NOUN = joinAlternatives(`${PERSONAL_DOCUMENT}, ${NEW_DOCUMENT}s?,
  ${EXISTING_DOCUMENT}s?, studies, pricing, prices, information, data, materials?, financials`);

/** Singular count nouns that need "the" when a note omits it. */
export const DEFINITE_NOUN = joinAlternatives(`${EXISTING_DOCUMENT}, team, manager, board, role,
  position, opening, internship, program(?:me)?, scheme, project, pilot, roll-?out, launch, round,
  tender, plant, factory, warehouse, site, facility, lab, office, booth, stand, market, industry,
  sector, platform, product, app, portal, website, system, line, fleet, process, renewal, merger,
  keynote, panel, podcast, webinar, newsletter, campaign, beta, waitlist, upgrade, redesign,
  audit, blog post, board meeting, budget, conference, holidays, shortage, transition, directive, act,
  data room, mailing list, dashboard, store, pipeline, rebrand, story, complaint, order, shipment, outage,
  deadline, event, course, grant, fellowship, job, vacancy, exhibition, machine, feature, module,
  library, range, acquisition, review, QBR, C[EFIMOT]O, CISO, recruiter, founder, listing,
  dissertation, protocol, poster, showroom, clinic, restaurant, launch date, start date`);

/** Further count nouns, which get "the" only at the start of a topic: "the price increase". */
export const TOPIC_NOUN = joinAlternatives(`
  application, approach, attack, backlog, ban, bid, bill, bottleneck, branch, breach, bug,
  business case, campus, center, centre, challenge, claim, closure, community, company, concept,
  crisis, delay, depot, dispute, experience, footprint, fund, gap, goal, hospital, hotel, hub,
  idea, incident, increase, initiative, issue, lawsuit, lease, loan, move, network, opportunity,
  outlook, package, problem, question, refresh, release, retrofit, route, rule, seat, setup,
  situation, stack, startup, survey, switch, target, tool, trip, venue, workflow`);

export const MASS_NOUN = joinAlternatives(`
  access, advice, aerospace, aid, air, alcohol, aluminium, aluminum, ammonia, approval, art,
  autism, availability, base, basketball, beef, behavior, behaviour, bias, biomass, biotech,
  blockchain, bread, breakfast, broadband, budget, burnout, cancer, capacity, capex, capital,
  carbon, care, cargo, cash, cement, cheese, childcare, chocolate, churn, climate, coal, cocoa,
  coffee, commerce, compliance, concrete, consent, content, control, copper, copyright, cotton,
  credit, cricket, crypto, data, debt, defence, defense, delivery, demand, detail, diesel, dinner,
  documentation, downtime, dust, ecommerce, equipment, evaluation, fashion, fatigue, feedback,
  fertiliser, fertilizer, fiber, fibre, finance, fintech, flour, food, football, footwear, fraud,
  freight, fuel, furniture, gear, gold, golf, healthcare, heat, hydrogen, hygiene, industry, info,
  information, infrastructure, installation, interest, labor, labour, law, leadership, leather,
  legal, life, literature, lithium, lunch, malware, management, material, meat, media, medicine,
  money, music, noise, oil, opex, outreach, overtime, payment, payroll, person, pharma, plastic,
  power, procurement, product, production, progress, rail, ransomware, reference, research, resin,
  retail, review, rice, risk, rubber, rugby, scope, seafood, security, signature, silicon,
  skincare, sleep, soccer, software, solar, spend, sport, staff, steel, stock, sugar, support,
  talent, tax, tea, tech, theft, timber, time, trade, traffic, transport, travel, trust, turnover,
  uptime, use, waste, wastewater, water, wear, weather, wheat, wind, wine, wood, wool, work, yoga`);

export const DETERMINER =
  joinAlternatives(`the, an?, my, our, your, his, her, their, its, this, that,
  these, those, some, any, no, each, every, all, both, another, more, several, one, two, three,
  four, five, next, last`);

export const PREPOSITION = joinAlternatives(`about, across, after, ahead of, around, as, at, before,
  between, by, during, for, from, in, into, of, on, once, over, per, regarding, since, through, to, under,
  until, versus, vs, via, when, with, within, without`);

export const WEEKDAY = '(?:Sun|Mon|Tues|Wednes|Thurs|Fri|Satur)day';

export const MONTH = joinAlternatives(`January, February, March, April, May, June, July, August,
  September, October, November, December`);

export const TIME_WORD =
  joinAlternatives(`${WEEKDAY}, ${MONTH}, today, tonight, tomorrow, next, this,
  soon, sometime, later, early, late, mid, shortly, again, first thing,
  last(?= (?:week|month|quarter|year)\\b)`);

export const AUXILIARY = joinAlternatives(`am, is, are, was, were, has, have, had, do, does, did,
  will, would, can, could, should, shall, might, must, won't, can't, cannot,
  (?:is|are|was|were|has|have|do|does|did|would|could)n't`);

/** Verbs whose third-person form starts a note about the contact: "needs a new supplier". */
export const STATE_VERB = joinAlternatives(`want, need, like, love, hate, prefer, think, believe,
  know, use, run, own, manage, lead(?=s? (?:the|an?) ), work(?=s? (?:on|at|in|with|for) ),
  plan(?=s? to ), hope, expect, struggle, live(?=s? in ), sell, build, make, buy, spend, oversee,
  graduate(?=s (?:in|next|this) ), invest, maintain, teach, write, seek, cover, enjoy, operate, produce`);

/** Gerunds that start a topic as verbs ("replacing the fleet"), not as modifiers ("pricing model"). */
export const LEADING_GERUND = joinAlternatives(`scaling, growing, moving, replacing, expanding,
  automating, migrating, reducing, improving, finding, getting, entering, launching, opening, raising,
  joining, starting, running, setting, switching, upgrading, choosing, electrifying, moderni[sz]ing,
  selling, extending, renewing, adding, using, making, cutting, integrating, rolling, taking, bringing`);
