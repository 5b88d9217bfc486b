/** The groups that are suggested by role. Their ids are fixed, so two devices create each only once. */
export const ROLE_GROUPS = {
  prospects: { id: 'role-prospects', color: '#C81E45', icon: 'tag' },
  investors: { id: 'role-investors', color: '#0B7A69', icon: 'finance' },
  recruiters: { id: 'role-recruiters', color: '#6B3FB8', icon: 'account-search' },
  partners: { id: 'role-partners', color: '#32468C', icon: 'handshake' },
  press: { id: 'role-press', color: '#A66A00', icon: 'newspaper-variant' },
  peers: { id: 'role-peers', color: '#1F6FB2', icon: 'account-group' },
};
