import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBanSmoking } from '@fortawesome/free-solid-svg-icons/faBanSmoking';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faBowlFood } from '@fortawesome/free-solid-svg-icons/faBowlFood';
import { faBreadSlice } from '@fortawesome/free-solid-svg-icons/faBreadSlice';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCarrot } from '@fortawesome/free-solid-svg-icons/faCarrot';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCheese } from '@fortawesome/free-solid-svg-icons/faCheese';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faCookie } from '@fortawesome/free-solid-svg-icons/faCookie';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faDoorClosed } from '@fortawesome/free-solid-svg-icons/faDoorClosed';
import { faDrumstickBite } from '@fortawesome/free-solid-svg-icons/faDrumstickBite';
import { faEarthEurope } from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFacebookF } from '@fortawesome/free-brands-svg-icons/faFacebookF';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faFish } from '@fortawesome/free-solid-svg-icons/faFish';
import { faFlag as faFlagOutline } from '@fortawesome/free-regular-svg-icons/faFlag';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faHeart as faHeartOutline } from '@fortawesome/free-regular-svg-icons/faHeart';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faLemon } from '@fortawesome/free-solid-svg-icons/faLemon';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faList } from '@fortawesome/free-solid-svg-icons/faList';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faMoneyBillWave } from '@fortawesome/free-solid-svg-icons/faMoneyBillWave';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faPizzaSlice } from '@fortawesome/free-solid-svg-icons/faPizzaSlice';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faRightToBracket } from '@fortawesome/free-solid-svg-icons/faRightToBracket';
import { faRoad } from '@fortawesome/free-solid-svg-icons/faRoad';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faServer } from '@fortawesome/free-solid-svg-icons/faServer';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { faTaxi } from '@fortawesome/free-solid-svg-icons/faTaxi';
import { faThumbsDown as faThumbsDownOutline } from '@fortawesome/free-regular-svg-icons/faThumbsDown';
import { faThumbsDown } from '@fortawesome/free-solid-svg-icons/faThumbsDown';
import { faThumbsUp as faThumbsUpOutline } from '@fortawesome/free-regular-svg-icons/faThumbsUp';
import { faThumbsUp } from '@fortawesome/free-solid-svg-icons/faThumbsUp';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { faWheelchair } from '@fortawesome/free-solid-svg-icons/faWheelchair';
import { faWineGlass } from '@fortawesome/free-solid-svg-icons/faWineGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { Cuisine, Feature } from '@kerasma/shared';

export const ICONS = {
  add: faPlus,
  alert: faCircleExclamation,
  appearance: faCircleHalfStroke,
  arrowDown: faArrowDown,
  arrowUp: faArrowUp,
  back: faChevronLeft,
  block: faBan,
  book: faBookOpen,
  bowl: faBowlFood,
  bread: faBreadSlice,
  calendar: faCalendarDays,
  calendarCheck: faCalendarCheck,
  call: faPhone,
  camera: faCamera,
  cash: faMoneyBillWave,
  check: faCheck,
  checkCircle: faCircleCheck,
  cheese: faCheese,
  chevronDown: faChevronDown,
  chevronRight: faChevronRight,
  clear: faCircleXmark,
  clock: faClock,
  close: faXmark,
  coffee: faMugHot,
  compass: faCompass,
  conflict: faCodeCompare,
  cookie: faCookie,
  copy: faCopy,
  directions: faDiamondTurnRight,
  dislike: faThumbsDown,
  dislikeOutline: faThumbsDownOutline,
  doorClosed: faDoorClosed,
  download: faCloudArrowDown,
  edit: faPen,
  editor: faPenToSquare,
  email: faEnvelope,
  expand: faExpand,
  eye: faEye,
  eyeSlash: faEyeSlash,
  facebook: faFacebookF,
  fileExport: faFileExport,
  fileImport: faFileImport,
  filters: faSliders,
  fire: faFire,
  fish: faFish,
  flag: faFlag,
  flagOutline: faFlagOutline,
  globe: faGlobe,
  heart: faHeart,
  heartOutline: faHeartOutline,
  history: faClockRotateLeft,
  hourglass: faHourglassHalf,
  image: faImage,
  inbox: faInbox,
  info: faCircleInfo,
  language: faLanguage,
  leaf: faLeaf,
  lemon: faLemon,
  like: faThumbsUp,
  likeOutline: faThumbsUpOutline,
  link: faLink,
  list: faList,
  listCheck: faListCheck,
  locate: faLocationArrow,
  lock: faLock,
  map: faMap,
  meat: faDrumstickBite,
  moon: faMoon,
  more: faEllipsis,
  noSmoking: faBanSmoking,
  offline: faPlane,
  parking: faSquareParking,
  phone: faMobileScreen,
  pin: faLocationDot,
  pizza: faPizzaSlice,
  refresh: faRotateRight,
  restaurant: faUtensils,
  review: faComment,
  road: faRoad,
  search: faMagnifyingGlass,
  seedling: faSeedling,
  send: faPaperPlane,
  server: faServer,
  settings: faGear,
  share: faArrowUpFromBracket,
  shield: faShieldHalved,
  shuffle: faShuffle,
  signIn: faRightToBracket,
  signOut: faRightFromBracket,
  spreadsheet: faTable,
  star: faStar,
  sun: faCloudSun,
  taxi: faTaxi,
  trash: faTrashCan,
  umbrella: faUmbrellaBeach,
  unlock: faLockOpen,
  user: faUser,
  userHidden: faUserSlash,
  vegetable: faCarrot,
  warning: faTriangleExclamation,
  waves: faWater,
  wheelchair: faWheelchair,
  wine: faWineGlass,
  world: faEarthEurope,
};

export type IconName = keyof typeof ICONS;

export const CUISINE_ICONS: Record<Cuisine, IconName> = {
  cretan: 'leaf',
  seafood: 'fish',
  grill: 'fire',
  meze: 'wine',
  greek: 'lemon',
  modernGreek: 'restaurant',
  italian: 'pizza',
  international: 'world',
  cafe: 'coffee',
};

export const FEATURE_ICONS: Record<Feature, IconName> = {
  parking: 'parking',
  nonSmoking: 'noSmoking',
  outdoorSeating: 'umbrella',
  seaView: 'waves',
  vegetarianOptions: 'vegetable',
  wheelchairAccess: 'wheelchair',
  veganOptions: 'seedling',
  cashOnly: 'cash',
  bookingAdvised: 'calendarCheck',
  dirtRoadAccess: 'road',
};
