import type { importer as english } from '../en/importer';

export const importer: typeof english = {
  title: 'Import et export',
  export: {
    title: 'Exporter vers un tableur',
    body: 'Un fichier CSV avec une ligne par cigarette, envie et journée sans cigarette. Vous choisissez où l’envoyer.',
    action: 'Exporter en CSV',
    empty: 'Il n’y a encore rien à exporter. Notez d’abord une cigarette ou une envie.',
  },
  import: {
    title: 'Reprendre votre historique',
    body: 'Ajoutez ce que vous avez noté ailleurs. Un aperçu s’affiche d’abord, et rien n’est remplacé dans votre journal.',
    sources: {
      spreadsheet:
        'Un tableau au format CSV, avec une colonne Date et une colonne Cigarettes ou Heure',
      apps: 'Un fichier de SmokingYou, Smoking Tracker ou Loop Habit Tracker',
      calando: 'Un CSV exporté depuis Calando',
    },
    action: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
  },
  progress: {
    exporting: 'Préparation du fichier…',
    reading: 'Lecture du fichier…',
    writing: 'Ajout à votre journal…',
    undoing: 'Annulation…',
  },
  formats: {
    calando: 'Export Calando',
    loop: 'Loop Habit Tracker',
    smokingTracker: 'Smoking Tracker',
    smokingYou: 'SmokingYou',
    spreadsheet: 'Tableur',
  },
  dateOrder: {
    question: 'Quel jour désigne « {{text}} » ?',
    hint: 'Les dates de ce fichier peuvent se lire de deux façons.',
  },
  preview: {
    ready: 'L’aperçu de {{name}} est prêt.',
    screenTitle: 'Aperçu de l’import',
    title: 'À ajouter',
    range: 'Du {{start}} au {{end}}',
    moreLabels: '{{labels}} et {{count}} de plus',
    cigaretteCount_one: 'Cigarette',
    cigaretteCount_other: 'Cigarettes',
    cravingCount_one: 'Envie',
    cravingCount_other: 'Envies',
    smokeFreeDayCount_one: 'Jour sans cigarette',
    smokeFreeDayCount_other: 'Jours sans cigarette',
    newTriggers: 'Nouveaux déclencheurs : {{labels}}',
    droppedLabels:
      'Déclencheurs non repris, car vous pouvez en créer 20, de 24 caractères au plus : {{labels}}',
    unusedHeaders: 'Colonnes non utilisées : {{labels}}',
    beforePlan:
      'Les jours antérieurs à votre programme affichent leur total, sans objectif ni économies.',
    nothingTitle: 'Rien de nouveau à ajouter',
    nothingBody: 'Toutes les lignes de ce fichier sont ignorées. Votre journal reste tel quel.',
    confirm: 'Ajouter à mon journal',
  },
  skipped: {
    title: 'Lignes ignorées',
    reasons: {
      alreadyPresent: 'Déjà dans votre journal',
      future: 'Date dans le futur',
      overLimit: 'Plus de 100 par jour',
      unreadable: 'Illisibles',
      ignored: 'Rien à noter (vide, total ou cigarette offerte)',
    },
    unreadableRow: 'Ligne {{rowNumber}} : « {{value}} »',
  },
  done: {
    title: 'Historique ajouté',
    body: 'Ces entrées figurent maintenant dans votre journal.',
    action: 'Voir dans Suivi',
    undo: 'Annuler cet import',
    undone: 'Import annulé',
  },
  refusalTitle: 'Ce fichier n’a pas été importé',
  refusals: {
    ambiguousColumns:
      'Les colonnes « {{value}} » et « {{otherValue}} » peuvent désigner la même chose. Supprimez ou renommez l’une des deux.',
    ambiguousYear:
      'Dans « {{value}} », l’année peut être le premier nombre ou le dernier. Écrivez les années avec quatre chiffres.',
    backupFile:
      'Ce fichier est une sauvegarde Calando. Pour l’utiliser, revenez en arrière et choisissez « Restaurer une sauvegarde ».',
    duplicateDay:
      'La ligne {{rowNumber}} donne un second total pour le {{value}}. Gardez une ligne par jour, ou ajoutez une colonne Heure.',
    invalidJson:
      'Ce fichier JSON est incomplet ou abîmé. Exportez-le de nouveau depuis l’autre application.',
    invalidQuotes:
      'La ligne {{rowNumber}} contient un guillemet mal refermé. Retirez-le, puis enregistrez de nouveau le fichier.',
    missingCountColumn:
      'Ce fichier contient des dates, mais ni quantités ni heures. Nommez la colonne des quantités « Cigarettes », ou celle des heures « Heure ».',
    missingHeader:
      'Aucune colonne « Date » n’a été trouvée. Le tableau doit avoir une ligne d’en-têtes, par exemple « Date » et « Cigarettes ».',
    mixedDateOrder:
      '« {{value}} » commence par le jour, et « {{otherValue}} » par le mois. Écrivez toutes les dates de la même façon.',
    noReadableRow:
      'Aucune ligne n’a pu être lue. La ligne {{rowNumber}} contient « {{value}} » au lieu d’une date comme 31/01/2026, d’une heure comme 14:30 ou d’un nombre entier.',
    noRows: 'Ce fichier ne contient aucune entrée.',
    outcomeColumn:
      'La colonne « {{value}} » laisse penser que certaines lignes ne sont pas des cigarettes. Supprimez ces lignes, puis cette colonne.',
    runningCount:
      'La colonne « {{value}} » suit l’ordre 1, 2, 3 : elle numérote peut-être les cigarettes au lieu de les compter. Si chaque ligne est une cigarette, supprimez cette colonne. Sinon, indiquez un total par jour.',
    tooManyRows: 'Ce fichier dépasse 250 000 entrées. Scindez-le, puis importez chaque partie.',
    unknownCountColumn:
      'La colonne « {{value}} » contient peut-être des nombres de cigarettes. Si c’est le cas, nommez-la « Cigarettes ». Sinon, supprimez-la.',
    unknownJson:
      'Ce fichier JSON ne vient ni de SmokingYou ni de Smoking Tracker. Si votre application propose un export CSV, essayez-le.',
    yesNoHabit:
      'Cette habitude Loop se note par oui ou non : elle ne contient aucun nombre de cigarettes. Choisissez une habitude mesurable.',
  },
};
