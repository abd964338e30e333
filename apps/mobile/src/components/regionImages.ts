import type { Region } from '@kerasma/shared';
import type { ImageSourcePropType } from 'react-native';
import chania from '../../assets/images/chania-harbour.jpg';
import heraklion from '../../assets/images/heraklion-koules.jpg';
import lasithi from '../../assets/images/lasithi-windmills.jpg';
import rethymno from '../../assets/images/rethymno-fortezza.jpg';

export const REGION_IMAGES: Record<Region, ImageSourcePropType> = { chania, rethymno, heraklion, lasithi };
