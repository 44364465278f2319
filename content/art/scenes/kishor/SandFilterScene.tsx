import {
  ContactShadow,
  Figure,
  Rooftop,
  Scene,
  Shaded,
  Stroke,
  WaterDrop,
  cast,
  palette,
} from '../../kit';
import { FilterBottle, PlasticBottle } from './parts/props';

export function SandFilterScene() {
  return (
    <Scene>
      <Rooftop />
      <Figure
        {...cast.dev}
        hair="sidePart"
        accessories={[]}
        x={1010}
        y={820}
        scale={0.98}
        facing="left"
        pose="think"
        expression="surprised"
        gaze={[1, 0.7]}
      />
      <Figure
        {...cast.zoya}
        x={820}
        y={850}
        scale={0.98}
        facing="left"
        pose="stand"
        expression="happy"
        gaze={[1, 0.7]}
      />
      <ContactShadow x={570} y={850} radius={110} />
      <Stroke d="M490 848L516 590M650 848L624 590" color={palette.wood} width={14} />
      <FilterBottle x={570} y={700} scale={1.15} />
      <Stroke d="M506 612H634" color={palette.wood} width={14} />
      <WaterDrop x={570} y={744} scale={0.4} />
      <Shaded d="M536 764H604L596 850H544Z" fill={palette.sky}>
        <rect x={536} y={806} width={70} height={44} fill={palette.water} />
      </Shaded>
      <Figure
        {...cast.kavya}
        outfit="teeAndTrousers"
        outfitColors={{ top: palette.saffron }}
        x={270}
        y={850}
        scale={1.08}
        pose="cheer"
        poseOverrides={{ stance: 'halfKneeling' }}
        expression="happy"
        gaze={[1, 0.6]}
      />
      <PlasticBottle x={90} y={880} />
      <PlasticBottle x={420} y={886} mirrored />
    </Scene>
  );
}
