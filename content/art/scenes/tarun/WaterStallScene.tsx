import {
  Desk,
  Figure,
  Matka,
  Scene,
  Shaded,
  SteelTumbler,
  Stroke,
  palette,
  repeatPath,
} from '../../kit';
import { adults } from './parts/adults';
import { Roadside } from './parts/backgrounds';
import { DeliveryScooter } from './parts/props';
import { students } from './parts/students';

export function WaterStallScene() {
  return (
    <Scene>
      <Roadside>
        <DeliveryScooter x={1030} y={750} scale={0.9} mirrored />
        <Stroke d="M30 110V740M300 110V740" color={palette.wood} width={14} />
        <Shaded d={`M-20 30H560L630 124${repeatPath(22, () => 'l-15 16l-15 -16')}Z`} fill="#E0B25E">
          <Stroke d={repeatPath(16, (index) => `M${index * 38} 44l22 66`)} color="#C4923E" />
        </Shaded>
        <Desk x={170} y={800} width={340} />
        <Matka x={100} y={612} />
        <Matka x={236} y={616} scale={0.85} />
      </Roadside>
      <Figure
        {...students.pradnya}
        x={410}
        y={870}
        scale={0.96}
        pose="holdUp"
        gaze={[1, -0.1]}
        heldProp={<SteelTumbler scale={0.9} />}
      />
      <Figure
        {...adults.deliveryRider}
        x={830}
        y={870}
        scale={0.92}
        facing="left"
        pose="handOnHeart"
        expression="peaceful"
      />
    </Scene>
  );
}
