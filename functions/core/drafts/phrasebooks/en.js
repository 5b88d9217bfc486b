import { ask } from './enAsks.js';

export const en = {
  sentenceSeparator: ' ',
  listSeparator: ', ',
  greeting: { warm: 'Hi {name},', formal: 'Dear {formalName},' },
  anonymousGreeting: 'Hello,',
  signOff: {
    warm: ['Best,', 'Best wishes,', 'All the best,'],
    formal: ['Kind regards,', 'Best regards,'],
    brief: ['Best,', 'Thanks,'],
  },
  when: {
    today: 'today',
    yesterday: 'yesterday',
    weekday: 'on {weekday}',
    lastWeek: 'last week',
    recent: 'recently',
    month: { warm: 'back in {month}', formal: 'in {month}' },
    distant: { warm: 'a while back', formal: 'some time ago' },
  },
  subject: {
    eventTopic: ['Our conversation {atEvent}: {topic}', '{event} follow-up: {topic}'],
    topic: ['Following up: {topic}', 'Follow-up: {topic}'],
    first: {
      warm: ['Good to meet you[ {atEvent}]', 'Great meeting you[ {atEvent}]'],
      formal: ['Our meeting[ {atEvent}]', 'Following our conversation[ {atEvent}]'],
    },
    repeat: ['Good to see you again[ {atEvent}]', 'Following our conversation[ {atEvent}]'],
    unmet: ['Getting in touch', 'Hello from {senderName}[ at {senderCompany}]'],
  },
  opening: {
    first: {
      warm: [
        'It was great to meet you[ {atEvent}][ {when}].',
        "I'm glad we got the chance to meet[ {atEvent}][ {when}].",
        'It was a pleasure meeting you[ {atEvent}][ {when}].',
      ],
      formal: [
        'It was a pleasure to meet you[ {atEvent}][ {when}].',
        'I was very pleased to meet you[ {atEvent}][ {when}].',
      ],
      brief: ['Good to meet you[ {atEvent}][ {when}].', 'Great meeting you[ {atEvent}][ {when}].'],
    },
    repeat: {
      warm: [
        'It was good to see you again[ {atEvent}][ {when}].',
        "I'm glad we got to catch up again[ {atEvent}][ {when}].",
      ],
      formal: [
        'It was a pleasure to see you again[ {atEvent}][ {when}].',
        'I was very pleased to speak with you again[ {atEvent}][ {when}].',
      ],
      brief: [
        'Good to see you again[ {atEvent}][ {when}].',
        'Great to catch up[ {atEvent}][ {when}].',
      ],
    },
    unmet: ['I hope all is well[ at {company}].', 'I hope things are going well[ at {company}].'],
  },
  delay: {
    warm: ["I'm sorry it has taken me a while to write.", 'Apologies for not writing sooner.'],
    formal: 'Please excuse my delay in writing.',
    brief: 'Sorry for the slow follow-up.',
  },
  reminder: {
    warm: "For context, I'm {senderGivenName} from {senderCompany}.",
    formal: 'As you may recall, I am with {senderCompany}.',
    brief: [],
  },
  eventRemark: {
    careerFair: 'I know how busy career fairs get, so thank you for your time.',
    pitch: 'There was a lot to take in, so thank you for making time to talk.',
    social: 'I hope you enjoyed the rest of the event.',
    tradeShow: [
      'I hope the show has been a productive one for you.',
      'I hope you had a good show.',
    ],
    conference: 'I hope you found the event worthwhile.',
  },
  topic: {
    phrase: {
      warm: [
        'I really appreciated our conversation about {topic}.',
        'Thank you for the conversation about {topic}.',
        'Thanks for taking the time to discuss {topic}.',
      ],
      formal: [
        'I very much appreciated our conversation about {topic}.',
        'Thank you for taking the time to discuss {topic}.',
      ],
      brief: [
        'Thanks for the conversation about {topic}.',
        'Thanks for talking with me about {topic}.',
      ],
    },
    label: [
      'One topic from our conversation stayed with me: {topic}.',
      'I was glad we could talk through one topic in particular: {topic}.',
    ],
    recipientPhrase: {
      warm: ['I really appreciated hearing about {topic}.', 'Thanks for telling me about {topic}.'],
      formal: [
        'I was very interested to hear about {topic}.',
        'Thank you for telling me about {topic}.',
      ],
    },
    recipientStatement: [
      'You mentioned that {topic}.',
      'When we spoke, you mentioned that {topic}.',
    ],
    circumstance: 'We {topic}.',
    question: [
      'One question came up in our conversation: {topic}?',
      'I made a note of the question we discussed: {topic}?',
    ],
    note: [
      'My main takeaway from our conversation: {topic}.',
      'I made a note of what we discussed: {topic}.',
    ],
  },
  step: {
    promise: {
      warm: ["As promised, I'll {step}.", "As a next step, I'll {step}."],
      formal: ['As promised, I will {step}.', 'As a next step, I will {step}.'],
      brief: ["I'll {step}.", "As promised, I'll {step}."],
    },
    action: {
      warm: ["As a next step, I'll {step}.", "On my end, I'll {step}."],
      formal: 'As a next step, I will {step}.',
      brief: "I'll {step}.",
    },
    proposal: {
      warm: [
        "As we discussed, I'd like to {step}.",
        'As a next step, it would be great to {step}.',
      ],
      formal: [
        'As discussed, I would like to {step}.',
        'As a next step, I would be glad to {step}.',
      ],
    },
    appointment: [
      'As a next step, we talked about {step}.',
      'For our next step, we discussed {step}.',
    ],
    recipientAction: {
      warm: ['It was kind of you to offer to {step}.', "You kindly said you'd {step}."],
      formal: ['It was kind of you to offer to {step}.', 'You kindly said that you would {step}.'],
    },
    recipientPlan: {
      warm: "You said you'd {step}, which sounds good.",
      formal: 'You said that you would {step}.',
    },
    sentence: '{step}.',
    question: '{step}?',
    note: ['Our next step, as I understood it: {step}.', 'To recap the next step: {step}.'],
    idea: 'One idea for a next step: {step}.',
    status: 'Here is where we left things: {step}.',
    datedNote: 'At the time, I noted this as the next step: “{step}”.',
  },
  later: {
    topic: {
      phrase: 'We also touched on {topic}.',
      label: 'We also touched on another topic: {topic}.',
      recipientPhrase: 'We also touched on {topic}.',
      recipientStatement: 'I also noted that {topic}.',
      note: 'I also noted: {topic}.',
    },
    step: {
      promise: { warm: "On my side, I'll {step}.", formal: 'For my part, I will {step}.' },
      proposal: { warm: "I'd also like to {step}.", formal: 'I would also like to {step}.' },
      action: { warm: "On my side, I'll {step}.", formal: 'For my part, I will {step}.' },
      appointment: 'We also spoke about {step}.',
      status: 'I also noted: {step}.',
      note: 'Also on the list: {step}.',
    },
  },
  ask,
  remark: {
    customer: [
      'We appreciate your business, and you can reach me any time if something comes up.',
      'We value working with you[ and everyone at {company}].',
    ],
    jobSearch: {
      warm: [
        "I'm very interested in opportunities[ at {company}], so please let me know if you need anything else from me.",
        "I'd love to be considered for a role[ at {company}].",
      ],
      formal:
        'I am very interested in opportunities[ at {company}] and appreciate your consideration.',
    },
    candidate:
      'If you would like to know more about working with us[ at {senderCompany}], just ask.',
    pitch: {
      warm: [
        'I value your perspective as an investor and will gladly keep you posted on our progress[ at {senderCompany}].',
        "It helps to hear an investor's view, and I'm happy to go deeper on what we're building[ at {senderCompany}] at any time.",
      ],
      formal:
        'I value your perspective as an investor and would be pleased to keep you informed of our progress.',
      brief: 'Happy to keep you posted on our progress.',
    },
    dealFlow: 'I wish you and the team[ at {company}] every success with what you are building.',
  },
  reconnect: {
    subject: [
      'Catching up',
      'How are things[ at {company}]?',
      'Catching up since we met {atEvent}',
    ],
    opening: {
      warm: [
        "It's been a while, and I wanted to see how things are going[ at {company}].",
        "It's been too long since we last spoke, and I hope all is well[ at {company}].",
      ],
      formal:
        'It has been some time since we were last in touch, and I hope all is well[ at {company}].',
      brief: "It's been a while, and I hope you're well.",
    },
    meeting: [
      'I enjoyed our conversation {atEvent}[ {when}].',
      'It was good to talk with you {atEvent}[ {when}].',
    ],
    topic: [
      'I remember we discussed {topic}, and I would be glad to hear the latest.',
      'Last time, we discussed {topic}, and I am curious how things have developed since.',
    ],
    ask: {
      warm: [
        'Do you have time for a quick catch-up in the next few weeks?',
        'Would you be up for a short call sometime soon?',
      ],
      formal: 'Would you have time for a short call in the coming weeks?',
      brief: 'Time for a quick catch-up?',
    },
  },
  introduction: {
    subject: 'Introduction[: {fullName} and {otherFullName}]',
    greeting: {
      warm: 'Hi {name} and {otherName},',
      formal: 'Dear {formalName} and {otherFormalName},',
    },
    opening: {
      warm: [
        "I'd like to introduce you to each other, as I think you'd have plenty to talk about.",
        'I think the two of you would enjoy knowing each other, so here is a quick introduction.',
      ],
      formal: [
        'I would like to introduce you to one another, as I believe a conversation could be valuable to you both.',
        'Allow me to introduce you to one another, as I believe you may have interests in common.',
      ],
      brief: ['I think you two should know each other.', 'Here is a quick introduction.'],
    },
    person: {
      warm: '{counterpartName}, meet {fullName}[, {title}][ at {company}].',
      formal: 'Please meet {fullName}[, {title}][ at {company}].',
    },
    meeting: { warm: '{name} and I met {atEvent}.', formal: 'We met {atEvent}.' },
    ask: {
      warm: "I'll let you take it from here. No need to keep me copied.",
      formal: 'Please feel free to continue the conversation directly.',
      brief: 'Over to you both.',
    },
  },
};
