import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  writeFailed: 'L’enregistrement n’a pas abouti. Rien n’a changé, vous pouvez réessayer.',
  unexpected: 'Un problème est survenu. Veuillez réessayer.',
  rules: {
    dailyLimit: 'Vous pouvez en noter 100 par jour. Celle-ci n’a pas été ajoutée.',
    futureTime: 'Cette heure n’est pas encore passée. Choisissez-en une plus tôt.',
    dayOutOfRange: 'Choisissez un jour entre le début de votre programme et hier.',
    invalidInput: 'Veuillez vérifier votre saisie.',
    clockSetBack:
      'La date de votre téléphone précède votre dernière modification. Vérifiez-la, ou réessayez plus tard.',
    triggerLimit: 'Vous en avez déjà 20. Archivez-en un pour faire de la place.',
  },
  fields: {
    wholeNumber: 'Saisissez un nombre entier de {{min}} à {{max}}.',
    price: 'Saisissez un prix de 0,01 à 100, avec deux décimales au plus.',
    targetNotBelowBaseline: 'Choisissez un objectif final inférieur à votre consommation actuelle.',
    targetAboveStart: 'L’objectif final ne peut pas dépasser votre point de départ.',
    labelDuplicate: 'Un déclencheur porte déjà ce nom.',
    labelEmpty: 'Saisissez un nom.',
    labelTooLong: 'Utilisez 24 caractères au plus.',
    copingPlanTooLong: 'Utilisez 140 caractères au plus.',
    reasonEmpty: 'Écrivez quelques mots.',
    reasonTooLong: 'Utilisez 80 caractères au plus.',
    triggerLimit: 'Vous en avez déjà créé 20. Archivez-en un dans Profil pour faire de la place.',
  },
  loadFailed: {
    title: 'Chargement impossible',
    body: 'Vos données sont intactes.',
  },
  openFailed: {
    title: 'Votre journal n’a pas pu s’ouvrir',
    body: 'Rien n’a été effacé. Vérifiez qu’il reste de la place sur votre téléphone, puis réessayez.',
  },
  newerSchema: {
    title: 'Calando doit être mis à jour',
    body: 'Votre journal vient d’une version plus récente de l’application. Il est intact : mettez Calando à jour pour l’ouvrir.',
  },
  crash: {
    title: 'Un problème est survenu',
    body: 'Tout ce que vous avez enregistré est conservé. Réessayez pour reprendre.',
  },
};
