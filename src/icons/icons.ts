// Metro does not tree-shake, so the package root would bundle every icon.
import {faAnglesLeft} from '@fortawesome/free-solid-svg-icons/faAnglesLeft';
import {faAnglesRight} from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faBarsStaggered} from '@fortawesome/free-solid-svg-icons/faBarsStaggered';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCircleQuestion} from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCoins} from '@fortawesome/free-solid-svg-icons/faCoins';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFileCode} from '@fortawesome/free-solid-svg-icons/faFileCode';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faHandshake} from '@fortawesome/free-solid-svg-icons/faHandshake';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faList} from '@fortawesome/free-solid-svg-icons/faList';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {faUserShield} from '@fortawesome/free-solid-svg-icons/faUserShield';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
  anglesLeft: faAnglesLeft,
  anglesRight: faAnglesRight,
  arrowDown: faArrowDown,
  arrowUp: faArrowUp,
  arrowsRotate: faArrowsRotate,
  ban: faBan,
  barsStaggered: faBarsStaggered,
  bell: faBell,
  bellSlash: faBellSlash,
  boxArchive: faBoxArchive,
  bullseye: faBullseye,
  calendar: faCalendar,
  calendarDay: faCalendarDay,
  chartLine: faChartLine,
  chartPie: faChartPie,
  check: faCheck,
  chevronDown: faChevronDown,
  chevronLeft: faChevronLeft,
  chevronRight: faChevronRight,
  chevronUp: faChevronUp,
  circleCheck: faCircleCheck,
  circleExclamation: faCircleExclamation,
  circleInfo: faCircleInfo,
  circleQuestion: faCircleQuestion,
  circleXmark: faCircleXmark,
  clock: faClock,
  coins: faCoins,
  copy: faCopy,
  envelope: faEnvelope,
  fileCode: faFileCode,
  fileCsv: faFileCsv,
  fileExport: faFileExport,
  fileImport: faFileImport,
  filePdf: faFilePdf,
  gear: faGear,
  handshake: faHandshake,
  hourglassHalf: faHourglassHalf,
  link: faLink,
  linkSlash: faLinkSlash,
  list: faList,
  lock: faLock,
  magnifyingGlass: faMagnifyingGlass,
  paperPlane: faPaperPlane,
  pen: faPen,
  plus: faPlus,
  receipt: faReceipt,
  rightFromBracket: faRightFromBracket,
  rotateLeft: faRotateLeft,
  shareNodes: faShareNodes,
  shieldHalved: faShieldHalved,
  sliders: faSliders,
  tag: faTag,
  trash: faTrash,
  triangleExclamation: faTriangleExclamation,
  user: faUser,
  userMinus: faUserMinus,
  userPlus: faUserPlus,
  userShield: faUserShield,
  users: faUsers,
  wallet: faWallet,
  wifi: faWifi,
  xmark: faXmark,
};

export type IconName = keyof typeof ICONS;
