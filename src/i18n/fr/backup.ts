import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  fileRefusals: {
    tooLarge: 'Ce fichier dépasse 50 Mo, la taille maximale que Calando peut ouvrir.',
    notUtf8:
      'Ce fichier n’est pas du texte UTF-8. S’il vient d’un tableur, réenregistrez-le au format « CSV UTF-8 ».',
  },
};
