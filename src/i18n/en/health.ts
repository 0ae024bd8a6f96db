export const health = {
  noticeTitle: 'Not a medical device',
  noticeBody:
    'Calando gives no medical advice. A doctor or a tobacco specialist can help you further.',
  supportTitle: 'Someone to talk to',
  supportBody: 'You can also reach out to {{quitLine}}.',
  quitLines: {
    FR: 'Tabac info service',
    BE: 'Tabacstop',
    CH: 'the Service de conseil stop-tabac',
    IE: 'HSE QUIT',
    AU: 'Quitline',
    GB: 'the NHS stop smoking services',
    CA: 'your provincial quitline (in Quebec, J’ARRÊTE)',
    US: 'your state quitline',
    default: 'your national quit line',
  },
  privacyTitle: 'Private by design',
  privacyBody: 'No account, no ads, no server. Your log stays on this phone.',
};
