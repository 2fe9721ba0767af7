export const invite = {
  title: 'Invite',
  subtitle: 'to {{name}}',
  code: 'Invite code',
  qrCode: 'QR code of the invite link',
  notice:
    'Anyone with this code can join and see the whole record. Give it only to people you know.',
  message:
    'Join “{{name}}” on Tallypot: {{link}}\n\nOr open Tallypot, tap Join and enter the code {{code}}.',
  regenerate: {
    action: 'Regenerate code',
    title: 'Replace the invite code?',
    message:
      'The current code, link and QR code will stop working. People who have already joined stay in the fund.',
    confirm: 'Regenerate',
    done: 'New code ready. The old one no longer works.',
  },
  archivedMessage:
    'Nobody can join an archived fund, so its invite code no longer works.',
} as const;
