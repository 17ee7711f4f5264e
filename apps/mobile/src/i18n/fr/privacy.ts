import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  intro:
    '{{organisation}} utilise Ronde pour noter vos heures et les locaux que vous scannez, et pour vous secourir au besoin. Votre position n’est jamais enregistrée.',
  parts: {
    recorded: 'Ce qui est enregistré',
    never: 'Ce qui ne l’est jamais',
    who: 'Qui y a accès',
    kept: 'Durée de conservation',
  },
  points: {
    hours: {
      title: 'Vos quarts et vos pauses',
      text: 'Leur début et leur fin. Vos heures payées en découlent.',
    },
    scans: {
      title: 'Chaque local que vous scannez',
      text: 'Quel local, et quand. On en tire le temps passé, les retards et les locaux manqués.',
    },
    safety: {
      title: 'Les mouvements de votre téléphone, pendant le quart',
      text: 'Chaque minute, il indique « en mouvement » ou « immobile », et le niveau de sa pile. Seul le dernier état est gardé. Une longue immobilité, un long silence ou un SOS devient une alerte.',
    },
    writing: {
      title: 'Ce que vous écrivez',
      text: 'Les billets, les notes et les messages.',
    },
    account: {
      title: 'Votre compte et votre horaire',
      text: 'Votre nom, votre code, vos coordonnées, vos connexions et vos notifications. Vos routes et, quand on vous remplace, le motif.',
    },
    position: {
      title: 'Votre position',
      text: 'Ronde ne connaît que les autocollants que vous scannez. Un iPhone demande la localisation pour rester éveillé dans votre poche, mais Ronde ne garde aucune position.',
    },
    senses: {
      title: 'Le son, les images, vos autres applications',
      text: 'Ronde n’utilise ni micro ni caméra, et ne voit ni vos contacts ni vos appels.',
    },
    offShift: {
      title: 'Vos mouvements en dehors d’un quart',
      text: 'La détection de mouvement cesse à la fin du quart. Le SOS fonctionne toujours.',
    },
    managers: {
      title: 'Les superviseurs et les administrateurs',
      text: 'Ils voient vos heures, scans, résultats, billets et alertes. Pendant votre quart, ils voient votre dernier local et si vous bougez.',
    },
    colleagues: {
      title: 'Vos collègues',
      text: 'Ils voient votre nom et ce que vous écrivez dans une conversation ou un billet commun. Si vous partagez une route, ils voient quels locaux vous y avez faits, et quand. Votre employeur peut choisir de les aviser de vos alertes.',
    },
    direct: {
      title: 'Les messages privés',
      text: 'L’application ne les montre qu’à vous deux, et pas aux administrateurs.',
    },
  },
  outro:
    'Dans les réglages, vous pouvez relire cet avis et télécharger une copie de vos données en tout temps.',
  understood: 'J’ai compris',
  understoodStart: 'Compris, commencer',
  seenOn: 'Vu le {{date}}',
  open: 'Ce que Ronde enregistre',
  download: 'Télécharger mes données',
  downloadHint: 'Ce qui est conservé à votre sujet, dans un fichier Excel',
  preparing: 'Préparation du fichier…',
  column: 'Avis vu',
  fact: 'Avis de confidentialité vu',
  notYet: 'Pas encore',
};
