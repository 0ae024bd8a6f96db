import type { coping as english } from '../en/coping';

export const coping: typeof english = {
  plans: {
    title: 'Mes stratégies',
    introduction:
      'Décidez dès maintenant quoi faire face à chaque déclencheur. Pendant une envie, vous verrez la stratégie adaptée au moment de la journée.',
    heading: {
      user: '{{trigger}} : votre stratégie',
      suggestion: '{{trigger}} : une stratégie à essayer',
      none: '{{trigger}} : votre stratégie',
    },
    suggestion: 'Suggestion : {{text}}',
    empty: 'Pas encore de stratégie. Écrivez une phrase facile à appliquer.',
    fieldLabel: 'Que ferez-vous à ce moment-là ?',
    placeholder: 'Quand…, je…',
    builtInHint:
      'Choisissez un geste simple et concret. Laissez vide pour retrouver la suggestion.',
    customHint: 'Choisissez un geste simple et concret.',
  },
  suggestions: {
    stress: 'Quand le stress monte, je respire cinq fois lentement et je relâche les épaules.',
    coffee: 'Quand je prends un café, je le bois à l’intérieur, puis je me brosse les dents.',
    party: 'Quand les autres sortent fumer, je reste à l’intérieur et je lance une conversation.',
    boredom: 'Quand je m’ennuie, je mets une chanson et je bouge jusqu’à la fin.',
    alcohol: 'Quand je bois un verre, je garde de l’eau dans l’autre main.',
    afterMeal: 'Quand j’ai fini de manger, je me lève aussitôt pour débarrasser.',
    work: 'Quand j’ai besoin d’une pause, je marche cinq minutes sans mon paquet.',
    other: 'Quand une envie me surprend, j’attends dix minutes avant de décider.',
  },
  reasons: {
    title: 'Mes raisons',
    introduction: 'Vos propres mots, affichés pendant une envie.',
    emptyTitle: 'Pourquoi voulez-vous fumer moins ?',
    emptyBody:
      'Notez jusqu’à cinq raisons, en quelques mots. Vous les retrouverez pendant une envie.',
    add: 'Ajouter une raison',
    edit: 'Modifier la raison',
    limit: 'Vous en avez cinq. Modifiez-en une ou supprimez-la pour faire de la place.',
    fieldLabel: 'Votre raison',
    placeholder: 'Un proche, un projet, une sensation…',
    hint: 'Quelques mots bien à vous suffisent.',
    delete: 'Supprimer cette raison',
    deleted: 'Raison supprimée',
  },
  card: {
    reason: 'Votre raison',
    tip: 'À essayer',
    label: '{{heading}}. {{text}}',
    nextHint: 'Affiche la carte suivante',
  },
  tips: {
    walk: 'Marchez un peu, ne serait-ce que dans la pièce.',
    water: 'Buvez un verre d’eau, à petites gorgées.',
    hands: 'Trouvez de quoi occuper vos mains.',
    room: 'Changez de pièce ou ouvrez une fenêtre.',
    message: 'Écrivez à quelqu’un que vous appréciez.',
    senses: 'Nommez cinq choses que vous voyez autour de vous.',
  },
};
