import { faFacebookF } from '@fortawesome/free-brands-svg-icons/faFacebookF';
import { faBanSmoking } from '@fortawesome/free-solid-svg-icons/faBanSmoking';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCarrot } from '@fortawesome/free-solid-svg-icons/faCarrot';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMoneyBillWave } from '@fortawesome/free-solid-svg-icons/faMoneyBillWave';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faRoad } from '@fortawesome/free-solid-svg-icons/faRoad';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import { faThumbsUp } from '@fortawesome/free-solid-svg-icons/faThumbsUp';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { faWheelchair } from '@fortawesome/free-solid-svg-icons/faWheelchair';
import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { Feature } from '@kerasma/shared';

const FEATURE_ICONS: Record<Feature, IconDefinition> = {
  parking: faSquareParking,
  nonSmoking: faBanSmoking,
  outdoorSeating: faUmbrellaBeach,
  seaView: faWater,
  vegetarianOptions: faCarrot,
  wheelchairAccess: faWheelchair,
  veganOptions: faSeedling,
  cashOnly: faMoneyBillWave,
  bookingAdvised: faCalendarCheck,
  dirtRoadAccess: faRoad,
};

const ICONS = {
  ...FEATURE_ICONS,
  address: faLocationDot,
  call: faPhone,
  directions: faDiamondTurnRight,
  email: faEnvelope,
  facebook: faFacebookF,
  guide: faBookOpen,
  like: faThumbsUp,
  restaurant: faUtensils,
  website: faGlobe,
};

export function renderIcon(name: keyof typeof ICONS): string {
  const [width, height, , , path] = ICONS[name].icon;
  return `<svg class="icon" viewBox="0 0 ${width} ${height}" aria-hidden="true"><path d="${path}"/></svg>`;
}
