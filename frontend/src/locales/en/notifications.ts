export const notifications = {
  notifications: {
    channelName: 'Updates and reminders',
    unread: 'New',
    unreadCount: '{{count}} unread',
    markAllRead: 'Mark all read',
    emptyTitle: 'No notifications yet',
    emptyWorkerMessage: 'Schedule changes, time fixes and pay statements show up here.',
    emptyOfficeMessage: 'You’ll see here when a client opens or signs a proposal, or someone asks for a time fix.',
    cannotOpen: 'That notification can’t be opened here.',
    disabledTitle: 'Alerts are off on this device.',
    disabledMessage: 'Turn them on to get changes and clock reminders right away.',
    enable: 'Turn on alerts',
    blockedByBrowser: 'Allow notifications for this site in your browser’s settings.',
  },
  reminders: {
    missedStartTitle: 'You’re not clocked in',
    missedStartBody: '{{project}} started at {{time}}. Clock in if you’re working.',
    longLunchTitle: 'Back from lunch?',
    longLunchBody: 'It’s been an hour. Tap Back to work so your time counts.',
    longShiftTitle: 'Still working?',
    longShiftBody: 'You’ve been on the clock for 10 hours. Clock out if you’re done.',
  },
};
