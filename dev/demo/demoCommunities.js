export const DEMO_MEMBERS = {
  nadia: { name: 'Nadia Rahimi', title: 'Storage Engineer', company: 'Elbe Netz' },
  oskar: { name: 'Oskar Vale', title: 'Project Developer', company: 'Sunfield' },
  mei: { name: 'Mei Takahara', title: 'Principal', company: 'Canopy Ventures' },
  diego: { name: 'Diego Arrieta', title: 'Fleet Director', company: 'Rutavia' },
  ruth: { name: 'Ruth Adeyemi', title: 'Founder', company: 'Clinicloop' },
  rick: { name: 'Rick Dunmore', title: 'Growth', company: 'Leadblast' },
};

/** The first member is the moderator. A post is `[author, hoursAgo, text, reporter?]`. */
export const DEMO_COMMUNITIES = [
  {
    communityId: 'demo-grid-storage',
    name: 'Grid Storage Europe',
    sector: 'energy',
    description:
      'Developers, operators and buyers of battery storage compare notes on permits, tenders and grid connections.',
    members: ['paid', 'nadia', 'oskar', 'mei', 'diego', 'rick'],
    posts: [
      ['paid', 120, 'Welcome! Say what you are working on, and what you are stuck on.'],
      ['rick', 50, 'Buy 10,000 verified energy leads today. Half price this week only!', 'oskar'],
      [
        'oskar',
        26,
        'Our 20 MWh site finally has its grid connection, after 14 months. Happy to share what we would do differently.',
      ],
      [
        'nadia',
        2,
        'Has anyone had a fire safety concept for containerised LFP approved this year? Our authority wants six metres between units.',
      ],
    ],
  },
  {
    communityId: 'demo-climate-investors',
    name: 'Climate Tech Investors',
    sector: 'finance',
    description: 'Seed to growth: market maps, diligence questions and co-investment.',
    members: ['mei', 'free', 'paid', 'ruth'],
    posts: [
      [
        'mei',
        30,
        'How are you underwriting merchant revenue for storage? Our cases keep getting wider.',
      ],
    ],
  },
  {
    communityId: 'demo-electric-freight',
    name: 'Electric Freight',
    sector: 'logistics',
    description: 'Running electric trucks in practice: depots, charging and cost per kilometre.',
    members: ['diego', 'oskar', 'nadia'],
    posts: [
      [
        'diego',
        5,
        'One winter with twelve electric trucks: range fell by a fifth, and no driver wants to go back.',
      ],
    ],
  },
  {
    communityId: 'demo-health-founders',
    name: 'Digital Health Founders',
    sector: 'healthcare',
    description: 'Certification, reimbursement and selling to hospitals.',
    members: ['ruth', 'mei'],
    posts: [],
  },
];
