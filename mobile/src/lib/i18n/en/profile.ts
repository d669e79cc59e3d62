export const profile = {
  setup: {
    title: 'Your profile',
    action: 'Save and continue',
  },
  edit: 'Edit profile',
  editShort: 'Edit',
  saved: 'Profile saved.',
  displayName: 'Display name',
  displayNameHint: 'Shown to members of your gyms, and in public only if you choose.',
  birthYear: 'Birth year',
  birthYearHint: 'Sets your age group. Other athletes never see the year itself.',
  sexCategory: 'Category',
  publicName: {
    heading: 'Public name',
    switch: 'Show my name in public',
    on: 'Everyone sees your name',
    off: 'The public sees an alias',
    notSaved: 'The change was not saved. {{reason}}',
    notConfirmed:
      'The server did not confirm the change. The switch shows on unless the server says it is off.',
  },
  preview: {
    open: 'Your row on a public Open ladder',
    ptw: 'On a public Power-to-Weight ladder',
    gym: 'On a gym ladder, to its members',
    footer:
      'You have two unrelated aliases, so that nobody can match your time to your W/kg and work out your weight.',
    aliasToCome: 'Athlete-####',
    nameToCome: 'Your name',
  },
  aliases: {
    action: 'Draw new aliases',
    title: 'Draw new aliases?',
    message:
      'Both aliases change everywhere, past challenges included. Your ranks and scores stay. You can do this once in 30 days.',
    notBefore: 'You can draw new aliases from {{day}}.',
    done: 'You have two new aliases.',
  },
  competing: 'Competing',
  reviewing: 'Platform review',
  links: {
    WeighIn: 'Weigh-ins',
    MyResults: 'My results',
    Practice: 'Practice',
    Gyms: 'Gyms',
  },
  account: 'Account',
  download: 'Download my data',
  downloadHint: 'One JSON file, with your weights and photos',
  signOut: {
    action: 'Sign out',
    title_one: 'A race has not uploaded yet',
    title_other: '{{count}} races have not uploaded yet',
    message:
      'Waiting races stay on this device for your account only, and upload when you sign in here again. One that arrives after its deadline does not count.',
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone.',
    heading: 'What goes',
    loses: {
      profile: { title: 'Your profile and sign-in', hint: 'Name, aliases, email and password' },
      ladders: { title: 'Your ladder places', hint: 'The ranks below you close up' },
      challenges: {
        title: 'Your open challenges',
        hint: 'They become void. Past opponents see “Deleted athlete”',
      },
      results: { title: 'Your results', hint: 'With their samples, and races kept on this device' },
      weighIns: { title: 'Your weigh-ins', hint: 'Weights and photos' },
      gyms: {
        title: 'Your gym memberships',
        hint: 'A gym you own passes to its longest-serving admin, or closes',
      },
    },
    word: 'DELETE',
    prompt: 'Type {{word}} to confirm',
    action: 'Delete my account',
    done: 'Your account was deleted.',
  },
} as const;
