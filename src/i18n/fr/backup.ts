import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sauvegarder et restaurer',
  introTitle: 'Votre journal n’existe que sur ce téléphone',
  introBody:
    'Une sauvegarde réunit votre programme, votre journal et vos réglages dans un fichier, utile si vous changez de téléphone ou le perdez.',
  noBackup: 'Pas encore de sauvegarde',
  lastBackup: 'Dernière : le {{date}} à {{time}}',
  create: 'Créer une sauvegarde',
  creating: 'Préparation en cours…',
  storageAdvice:
    'Gardez ce fichier en lieu sûr, hors de ce téléphone. Toute personne qui y a accès peut le lire.',
  tooLarge:
    'Votre journal dépasse 50 Mo, la limite d’une sauvegarde. Vous pouvez toujours l’exporter en CSV.',
  transferHint: 'Autres applications et tableurs',
  restore: {
    title: 'Restaurer une sauvegarde',
    link: 'J’ai une sauvegarde',
    rowHint: 'Depuis un fichier de sauvegarde Calando',
    introTitle: 'Reprenez où vous en étiez',
    introBody:
      'Choisissez votre fichier de sauvegarde Calando. Vous verrez son contenu avant tout changement.',
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    checking: 'Vérification du fichier…',
    confirm: 'Restaurer cette sauvegarde',
    replace: 'Remplacer mes données',
    restoring: 'Restauration en cours…',
    done: 'Sauvegarde restaurée',
  },
  preview: {
    createdAt: 'Sauvegarde du {{date}} à {{time}}',
    loggedRange: 'Journal du {{startDate}} au {{endDate}}',
    emptyLog: 'Un programme et des réglages, sans rien de noté',
    loggedDayCount_one: 'Jour noté',
    loggedDayCount_other: 'Jours notés',
    cigaretteCount_one: 'Cigarette',
    cigaretteCount_other: 'Cigarettes',
    cravingCount_one: 'Envie',
    cravingCount_other: 'Envies',
    replaceTitle: 'Les données de ce téléphone seront remplacées',
    replaceSettings:
      'Cela concerne votre programme et vos réglages actuels. Vous ne pourrez pas revenir en arrière.',
    replaceLog_one:
      'Cela concerne votre programme, vos réglages et {{count}} jour noté. Vous ne pourrez pas revenir en arrière.',
    replaceLog_other:
      'Cela concerne votre programme, vos réglages et {{count}} jours notés. Vous ne pourrez pas revenir en arrière.',
  },
  refusals: {
    unchanged: 'Rien n’a été modifié.',
    empty: {
      title: 'Ce fichier est vide',
      body: 'S’il est stocké en ligne, attendez la fin de son téléchargement, puis choisissez-le à nouveau.',
    },
    truncated: {
      title: 'Cette sauvegarde est incomplète',
      body: 'Elle n’a peut-être pas été copiée en entier. Essayez avec une autre copie.',
    },
    foreign: {
      title: 'Ce n’est pas une sauvegarde Calando',
      body: 'Le nom d’une sauvegarde commence par « calando-backup ». Pour un fichier d’une autre application ou d’un tableur, passez par Profil, Sauvegarder et restaurer, puis Import et export.',
    },
    newerVersion: {
      title: 'Cette sauvegarde vient d’une version plus récente',
      body: 'Mettez Calando à jour, puis choisissez-la à nouveau.',
    },
    damaged: {
      title: 'Cette sauvegarde est endommagée',
      body: 'Une partie de son contenu manque ou est incorrecte. Essayez avec une autre copie.',
    },
    tooLarge: {
      title: 'Ce fichier dépasse 50 Mo',
      body: 'Une sauvegarde Calando est toujours plus petite.',
    },
    notUtf8: {
      title: 'Ce fichier est illisible',
      body: 'Il s’agit d’un autre type de fichier ou d’une sauvegarde endommagée.',
    },
  },
  fileRefusals: {
    tooLarge: 'Ce fichier dépasse 50 Mo, la taille maximale que Calando peut ouvrir.',
    notUtf8:
      'Calando ne peut pas lire ce type de fichier. Dans votre tableur, enregistrez-le au format « CSV UTF-8 ».',
  },
};
