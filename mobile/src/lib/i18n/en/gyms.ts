export const gyms = {
  title: 'Gyms',
  empty: 'You are not in a gym',
  emptyHint: 'Join with a gym’s code to race on its private ladders, or create your own.',
  role: { owner: 'Owner', admin: 'Admin', member: 'Member' },
  members_one: '{{count}} member',
  members_other: '{{count}} members',
  entrants_one: '{{count}} athlete',
  entrants_other: '{{count}} athletes',
  noLadders: 'No ladders yet. An admin can create the first.',
  manage: 'Manage',
  manageNamed: 'Manage {{gym}}',
  create: {
    title: 'Create a gym',
    about:
      'You become its owner and admin: you invite members, create private ladders and review their weigh-ins. Members will see your display name.',
    name: 'Gym name',
    action: 'Create gym',
  },
  join: {
    title: 'Join by code',
    namedTitle: 'Members will see your name',
    named:
      'In the gym you appear as {{name}}, even with your public name off. Public ladders do not change.',
    code: 'Gym code',
    hint: 'Six letters and digits, from an admin of the gym.',
    action: 'Join gym',
    done: 'You joined {{gym}}. Open a ladder to enter it.',
  },
  leave: {
    action: 'Leave',
    named: 'Leave {{gym}}',
    title: 'Leave {{gym}}?',
    cost: {
      member:
        'You lose your ranks on its ladders and forfeit your open challenges there. To come back you need its code, and start at the bottom.',
      owner:
        'The gym passes to its longest-serving other admin. You lose your ranks on its ladders and forfeit your open challenges there.',
      lastAdmin:
        'You are its only admin, so the gym closes for everyone, and its ladders and results are deleted. To keep it open, make another member an admin first.',
    },
    confirm: 'Leave gym',
    close: 'Leave and close the gym',
    done: 'You left {{gym}}.',
  },
  admin: {
    title: 'Gym admin',
    ladders: 'Private ladders',
    removed: 'Removed',
    notAdmin: 'You are not an admin of this gym',
    notAdminHint: 'Its owner can make you one.',
  },
  code: {
    label: 'Invite code',
    hint: 'Anyone with this code can join and see the members’ names.',
    share: 'Share',
    invitation: 'Join {{gym}} on Erg Ladder: tap “Join by code” and enter {{code}}',
    copied: 'Invitation copied. Paste it into a message.',
    notShared: 'It could not be shared. Select the code to copy it.',
    replace: 'New code',
    replacing: {
      title: 'Replace the invite code?',
      message: 'The old code stops working at once. Members who have joined stay.',
      action: 'Replace code',
    },
  },
  member: {
    since: 'since {{day}}',
    promote: {
      action: 'Make admin',
      effect:
        'Admins see the weights and photos sent to the gym, settle disputes and remove members.',
      done: '{{name}} is now an admin.',
    },
    demote: {
      action: 'Take away admin',
      effect: 'They stay a member, and can no longer open weigh-ins or manage the gym.',
      done: '{{name}} is no longer an admin.',
    },
    remove: {
      action: 'Remove from gym',
      effect:
        'Removal takes them off its ladders and voids their open challenges. They cannot rejoin until an admin allows it.',
      done: '{{name}} was removed.',
    },
    readmit: {
      action: 'Allow to rejoin',
      named: 'Allow to rejoin: {{name}}',
      done: '{{name}} can rejoin with the code.',
    },
  },
  ladder: {
    title: 'Create a ladder',
    type: 'Type',
    rankedBy: {
      open: 'Scored by time or distance.',
      ptw: 'Scored in watts per kilogram. Members need an approved weigh-in.',
    },
    privateTitle: 'Private',
    private: 'Only members of this gym can see it or enter it, under their display names.',
    action: 'Create ladder',
    done: '{{event}} is open to your members.',
  },
  event: {
    machine: 'Machine',
    event: 'Event',
    other: { distance: 'Other distance', time: 'Other time' },
    amount: { distance: 'Distance in metres', time: 'Time in minutes' },
    range: 'From {{min}} to {{max}}.',
    unreadable: {
      distance: 'Enter the distance in whole metres, such as 1500.',
      time: 'Enter the time in minutes, such as 20 or 1.5.',
    },
  },
} as const;
