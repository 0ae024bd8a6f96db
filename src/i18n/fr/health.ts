import type { health as english } from '../en/health';

export const health: typeof english = {
  noticeTitle: 'Ce n’est pas un dispositif médical',
  noticeBody:
    'Calando ne donne pas d’avis médical. Un médecin ou un tabacologue peut vous accompagner.',
  supportTitle: 'Quelqu’un à qui parler',
  supportBody: 'Vous pouvez aussi contacter {{quitLine}}.',
  quitLines: {
    FR: 'Tabac info service',
    BE: 'Tabacstop',
    CH: 'le Service de conseil stop-tabac',
    IE: 'HSE QUIT',
    AU: 'Quitline',
    GB: 'les services d’aide à l’arrêt du tabac du NHS',
    CA: 'la ligne d’aide de votre province (au Québec, J’ARRÊTE)',
    US: 'la ligne d’aide de votre État',
    default: 'la ligne d’aide à l’arrêt du tabac de votre pays',
  },
  privacyTitle: 'Votre vie privée d’abord',
  privacyBody: 'Ni compte, ni publicité, ni serveur. Votre journal reste sur ce téléphone.',
};
