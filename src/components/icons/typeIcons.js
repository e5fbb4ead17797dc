import Boxes from 'lucide-react-native/icons/boxes';
import Building2 from 'lucide-react-native/icons/building-2';
import Droplets from 'lucide-react-native/icons/droplets';
import Egg from 'lucide-react-native/icons/egg';
import Factory from 'lucide-react-native/icons/factory';
import Handshake from 'lucide-react-native/icons/handshake';
import Image from 'lucide-react-native/icons/image';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import Ship from 'lucide-react-native/icons/ship';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Sprout from 'lucide-react-native/icons/sprout';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Truck from 'lucide-react-native/icons/truck';
import Waves from 'lucide-react-native/icons/waves';

/** Icons by facility role, record kind or other subject type. */
export const TYPE_ICONS = {
  hatchery: Egg,
  farm: TreeDeciduous,
  transport: Ship,
  plant: Factory,
  agency: Landmark,
  seed_batch: Egg,
  farm_cycle: Sprout,
  pond_log: Droplets,
  harvest_lot: Shrimp,
  buyer_lot: Boxes,
  trip: Truck,
  product_lot: Package,
  handover: Handshake,
  pond: Waves,
  facility: Building2,
  photo: Image,
};
