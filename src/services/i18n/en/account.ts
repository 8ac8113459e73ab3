import type { account as vietnamese } from '../vi/account';

export const account: typeof vietnamese = {
  needsConnection: 'This needs a connection',
  roles: {
    owner: 'Owner',
    member: 'Member',
  },
  team: {
    title: 'Members',
    summary: 'Invite code and roles',
    inviteCode: 'Invite code',
    inviteHint: 'Anyone with this code can join, and see and edit projects and prices.',
    inviteByEmail: 'Email',
    rotateCode: 'New code',
    shareMessage: 'Join “{{workshop}}” in the Cửa Chuẩn app with the invite code {{code}}',
    rotateTitle: 'Change the invite code?',
    rotateMessage: 'The old code stops working at once. Current members stay.',
    inviteTitle: 'Invite by email',
    sendInvitation: 'Send invitation',
    invited: 'Invitation sent to {{email}}',
    memberHint: 'Only the owner can invite or remove members.',
    listTitle: 'In this workshop',
    you: 'You',
    joined: 'since {{date}}',
    transfer: 'Transfer ownership',
    transferTitle: 'Make {{email}} the owner?',
    transferMessage: 'You become a member. Only the new owner can transfer it back.',
    remove: 'Remove from workshop',
    removeTitle: 'Remove {{email}}?',
    removeMessage:
      'They lose access at once, and the invite code changes. What they have synced stays.',
    leave: 'Leave workshop',
    leaveTitle: 'Leave “{{name}}”?',
    leaveMessage:
      'The workshop’s data is removed from this phone. You need an invite code to return.',
  },
  unsent_one: '{{count}} change has not reached the server and will be lost.',
  unsent_other: '{{count}} changes have not reached the server and will be lost.',
  password: {
    title: 'Change password',
    current: 'Current password',
    hint: 'Your other devices will have to sign in again.',
    changed: 'Password changed',
  },
  exportData: 'Export all data',
  exportHint: 'One JSON file of the whole workshop',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data is removed from this phone. Signing in again needs a connection.',
  },
  deletion: {
    title: 'Delete account & data',
    accountOnly:
      'The account {{email}} is deleted for good. The workshop and its projects stay with its owner.',
    noWorkshop: 'The account {{email}} is deleted for good.',
    withWorkshop:
      'You own the workshop, so it is deleted for good with the account {{email}}: its catalog, models, projects, quotes and pictures.',
    projectCount: 'Projects deleted',
    memberCount: 'Members who lose access',
    transferFirst: 'Transfer ownership to keep the workshop',
    submit: 'Delete for good',
    confirmWorkshop: 'Delete your account and the workshop?',
    confirmAccount: 'Delete your account?',
    confirmMessage: 'This cannot be undone.',
    deleted: 'Your account is deleted',
  },
};
