export const ask = {
  schedule: {
    warm: [
      'When would suit you?',
      "Send me a couple of times that suit you and I'll take it from there.",
      'What does your calendar look like?',
    ],
    formal: 'Please let me know which dates would be convenient for you.',
    brief: 'When suits you?',
  },
  confirm: {
    warm: ['Does that still work for you?', 'Just let me know if that still suits you.'],
    formal: 'Please let me know whether that is still convenient for you.',
  },
  opinion: { warm: 'What do you think?', formal: 'I would be glad to hear your view.' },
  anticipate: { warm: "I'm looking forward to it.", formal: 'I look forward to it.' },
  plan: {
    warm: 'Shall we set up a short call to work out the details?',
    formal: 'I would be glad to arrange a call to work out the details.',
  },
  review: {
    warm: [
      "Once you've had a look, would a short call suit you?",
      "I'd be glad to hear what you think once you've had a look.",
      "If any questions come up once you've had a look, I'm happy to talk them through.",
    ],
    formal: 'I would be glad to answer any questions once you have had time to take a look.',
    brief: "Let me know what you think once you've had a look.",
  },
  awaitReply: {
    warm: [
      'If you need anything from me in the meantime, just let me know.',
      "Let me know if there's anything you need from me.",
    ],
    formal: 'Please let me know if you need anything from me in the meantime.',
    brief: 'Let me know if you need anything from me.',
  },
  stayInTouch: {
    warm: [
      "If I can ever be of help, you're always welcome to get in touch.",
      "Let's stay in touch, and do let me know if I can ever help.",
    ],
    formal: 'Please feel free to contact me if I can ever be of help.',
    brief: "Let's stay in touch.",
  },
  continue: {
    warm: [
      "I'd love to hear more about your work[ at {company}]. Would you be up for a short call sometime?",
      "I'd be glad to keep the conversation going. Do you have time for a call in the next couple of weeks?",
      "Let's stay in touch. If there's anything I can help with[ at {company}], just let me know.",
    ],
    formal: [
      'I would welcome the opportunity to continue our conversation. Would a short call be convenient?',
      'I would be glad to learn more about your work[ at {company}], should you have time for a call.',
    ],
    brief: ['Up for a short call sometime?', "Let's stay in touch."],
  },
  catchUp: {
    warm: [
      'Shall we pick this up on a call in the next couple of weeks?',
      "I'd like to hear what's next for you[ at {company}]. Shall we find time for a proper call?",
    ],
    formal:
      'I would be glad to continue where we left off. Would a call in the coming weeks suit you?',
    brief: 'Shall we pick this up on a call?',
  },
  demo: {
    warm: [
      "If it would help to see things in action, I'd be happy to give you a short demo. When would suit you?",
      "Would a short demo be useful? I'm happy to fit it around your schedule.",
    ],
    formal: 'I would be pleased to arrange a short demo at a time that is convenient for you.',
    brief: 'Would a short demo help?',
  },
  pricing: {
    warm: [
      "If it would help, I can put some pricing together. Could you tell me a little about the scope you'd need?",
      "I'm happy to go through options and pricing whenever it suits you. Would a short call work?",
    ],
    formal:
      'I would be pleased to prepare pricing for you, if you could outline the scope you have in mind.',
    brief: 'Would it help if I put some pricing together?',
  },
  customer: {
    warm: [
      "Thank you for working with us. Shall we find time to go over how things are going and what you'll need next?",
      "We really value working with you. Would a short check-in on what's coming up[ at {company}] be useful?",
    ],
    formal:
      'Thank you for your continued trust. I would be glad to arrange a call to review how we can best support you.',
    brief: 'Thanks for working with us. Time for a short check-in?',
  },
  partnership: {
    warm: [
      "I'd like to explore how we might work together. Would you be open to a short call?",
      'I wonder whether {company} and {senderCompany} could do something together. Shall we explore it on a call?',
    ],
    formal: 'I would welcome a call to explore how we might work together.',
    brief: 'Open to a call about working together?',
  },
  hiring: {
    warm: [
      "If you're hiring[ at {company}], I'd be glad to hear which roles matter most right now. Would a short call work?",
      "I'd be interested to hear about any roles you're looking to fill. Do you have time for a short call?",
    ],
    formal:
      'Should you have roles to fill[ at {company}], I would be glad to hear more about them.',
    brief: "Any roles you're looking to fill?",
  },
  jobSearch: {
    warm: [
      "I'm very interested in opportunities[ at {company}]. Would you have 15 minutes to talk about where I might fit?",
      "I'd love to be considered for suitable roles[ at {company}]. Is there anything else you'd need from me?",
    ],
    formal:
      'I am very interested in opportunities[ at {company}] and would welcome the chance to discuss suitable roles.',
    brief: "I'd love to hear about suitable roles[ at {company}].",
  },
  candidate: {
    warm: [
      "If you'd like to explore opportunities[ with {senderCompany}], I'd be glad to hear what you're looking for. Would a short call suit you?",
      "I'm happy to answer any questions about roles[ with {senderCompany}]. Would you like to set up a short call?",
    ],
    formal:
      'Should you wish to explore opportunities[ with {senderCompany}], I would be pleased to arrange a call.',
    brief: 'Interested in a short call about roles[ with {senderCompany}]?',
  },
  pitch: {
    warm: [
      "I'd love to walk you through what we're building[ at {senderCompany}] and hear whether it could be a fit[ for {company}]. Would you have 20 minutes?",
      "I'd value an investor's view on what we're building[ at {senderCompany}]. Could we find 20 minutes in the next couple of weeks?",
    ],
    formal:
      'I would welcome the opportunity to present our plans[ for {senderCompany}] and to learn whether they fit your investment focus.',
    brief: "Do you have 20 minutes to hear what we're building?",
  },
  market: {
    warm: [
      "I'd be interested to hear what you look for in an investment[ at {company}]. Would you have time for a short call?",
      "I'd value your view of the market from the investment side. Would you be up for a short call?",
    ],
    formal:
      'I would value your view of the market from the investment side, should you have time for a call.',
    brief: 'Up for a short call on where you see the market going?',
  },
  dealFlow: {
    warm: "I'd like to learn more about what you're building[ at {company}]. Could we find half an hour for you to walk me through it?",
    formal:
      'I would be glad to learn more about your plans[ for {company}]. Would you have half an hour for a call?',
    brief: "Got half an hour to walk me through what you're building?",
  },
  press: {
    warm: [
      "If background or a comment would ever help with a story, I'm happy to talk.",
      "If you're working on a story where I could help with background, just let me know your deadline.",
    ],
    formal: 'Should you need background or a comment for a story, I would be glad to help.',
    brief: 'Happy to help with background for a story.',
  },
  interview: {
    warm: "I'd like to hear more of your perspective. Would you be open to a short interview sometime?",
    formal: 'I would value your perspective. Would you be available for a short interview?',
    brief: 'Open to a short interview?',
  },
  research: {
    warm: [
      "I'd love to learn more about your research. Is there something you'd recommend I read first?",
      "I'd be glad to hear where your research is heading. Would you have time for a short call?",
    ],
    formal:
      'I would be glad to learn more about your research, should you have time for a short call.',
    brief: "I'd love to hear more about your research.",
  },
  prospect: {
    warm: [
      "I'd like to understand what you need[ at {company}] and whether we can help. Would a 20-minute call work for you?",
      "I'd be glad to hear more about your priorities[ at {company}] and see where we could be useful. Do you have time for a short call?",
    ],
    formal:
      'I would welcome a short call to understand your requirements[ at {company}] and how we might be of help.',
    brief: 'Would a short call about what you need be useful?',
  },
  supplier: {
    warm: "I'd like to get a better picture of what you offer[ at {company}]. Could you send me an overview?",
    formal: 'I would be grateful for an overview of what you offer[ at {company}].',
    brief: 'Could you send me an overview of what you offer?',
  },
  advice: {
    warm: "I'd really value your advice as I plan my next steps. Could you spare 15 minutes sometime?",
    formal:
      'I would be grateful for your advice as I plan my next steps, should you have 15 minutes to spare.',
    brief: 'Could you spare 15 minutes for some advice?',
  },
  mentoring: {
    warm: "If questions come up as you plan your next steps, you're welcome to write any time.",
    formal: 'Please feel free to write if I can help as you plan your next steps.',
    brief: 'Write any time if I can help.',
  },
  technical: {
    warm: [
      "I'd enjoy going deeper into the technical side with you. Would you be up for a short call?",
      "I'd be curious to hear more about how you approach things[ at {company}]. Shall we compare notes on a call sometime?",
    ],
    formal:
      'I would welcome the opportunity to discuss the technical details, should you have time for a call.',
    brief: 'Up for comparing notes on a call?',
  },
  policy: 'If a view from practice would be useful to your work, I would be glad to contribute.',
};
