import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bug from 'lucide-react-native/icons/bug';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Luggage from 'lucide-react-native/icons/luggage';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import User from 'lucide-react-native/icons/user';

import { WHEN_PINGS_GO, WHO_SEES_PINGS } from '@/data/map/pings';

const WHILE_ON_TRIP = 'Until you leave the trip or it is deleted';

export const holdings = [
  {
    icon: User,
    title: 'Your profile',
    what: 'Name, e-mail, mobile number and diet.',
    who: 'The people on your trips. On a discreet trip, only organisers and your host see more than your name',
    howLong: 'Until you delete your account',
  },
  {
    icon: ShieldPlus,
    title: 'Emergency contact',
    what: 'Their name and number, and any notes that an organiser keeps about you.',
    who: 'Only the organisers of your trips',
    howLong: 'On a trip, until you leave it or it is deleted',
  },
  {
    icon: Mail,
    title: 'Invitations and requests',
    what: 'What an organiser entered to invite you, or your name, e-mail and number when you ask to join.',
    who: 'That trip’s organisers. Its travellers see your name if you are invited',
    howLong: 'Until you are taken off its list, or your request is answered',
  },
  {
    icon: Luggage,
    title: 'Your trips',
    what: 'Your party, groups, plans, room and flights, and your package, passes and places.',
    who: 'The organisers. Others see what you share with them, and your room unless the trip is discreet',
    howLong: WHILE_ON_TRIP,
  },
  {
    icon: MessageCircleQuestionMark,
    title: 'Your answers',
    what: 'To questions and headcounts, and which updates you have read.',
    who: 'The organisers. Your host sees your headcount answers',
    howLong: 'Until you leave. Past headcounts then stay without your name',
  },
  {
    icon: Briefcase,
    title: 'On a corporate trip',
    what: 'Your company, job title, cost centre and host, whether you are a VIP or a public official, and the value and approval of your hospitality.',
    who: 'The organisers. Your host sees your work, room and arrival',
    howLong: WHILE_ON_TRIP,
  },
  {
    icon: LocateFixed,
    title: 'Your location',
    what: `Only the latest, and only if you choose. ${WHEN_PINGS_GO}`,
    who: WHO_SEES_PINGS,
    howLong: '24 hours, or until you stop sharing, leave, or the trip ends',
  },
  {
    icon: FileText,
    title: 'Lists for suppliers',
    what: 'Your line on a list that an organiser sends out, such as a hotel’s rooming list.',
    who: 'Whoever they send it to, who keeps their own copy',
    howLong: 'If you leave, your name and e-mail stay until it is next sent',
  },
  {
    icon: History,
    title: 'A trip’s history',
    what: 'Who changed what, and when. Of what was typed, it keeps only the titles of deleted things.',
    who: 'Only the organisers',
    howLong: 'With the trip, and without your name once you leave',
  },
  {
    icon: Bell,
    title: 'Messages to you',
    what: 'A copy of each push and e-mail, and this phone’s address for pushes.',
    who: 'Only the services that deliver them',
    howLong: 'Messages for 7 days, the address until you sign out',
  },
  {
    icon: Bug,
    title: 'Crash reports',
    what: 'Where the app failed, and on what kind of phone. No names, contact details, codes or locations.',
    who: 'Our developers, through Sentry',
    howLong: 'Up to 90 days',
  },
];
