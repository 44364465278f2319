import {
  Chair,
  ContactShadow,
  Figure,
  Rooftop,
  Scene,
  Shaded,
  Stroke,
  WaterDrop,
  buildRectPath,
  cast,
  palette,
} from '../../kit';
import { SEATED } from './parts/poses';
import { students } from './parts/students';

export function ResidentsMeetingScene() {
  return (
    <Scene>
      <Rooftop />
      <ContactShadow x={590} y={800} radius={130} />
      <Stroke d="M540 300L490 800M640 300L690 800" color={palette.wood} width={14} />
      <Shaded d={buildRectPath(440, 250, 300, 300, 10)} fill="#FFFFFF" lightOffset={[5, -4]} />
      <path d="M490 520V340h80V520Z" fill={palette.indigo} />
      <path d="M610 520V400h80V520Z" fill={palette.peacock} />
      <Stroke d="M466 520H714" color={palette.steel} width={6} />
      <Stroke d="M580 304L646 372l-4 -26m4 26l-26 -4" color={palette.saffron} width={8} />
      <WaterDrop x={694} y={340} scale={0.9} />
      <Figure
        {...students.meghana}
        x={260}
        y={866}
        scale={0.98}
        pose="point"
        expression="determined"
        gaze={[1, 0.1]}
      />
      <Figure
        {...cast.grandmother}
        x={1040}
        y={800}
        scale={0.86}
        facing="left"
        pose="think"
        expression="thoughtful"
        gaze={[1, 0]}
      />
      <Figure
        {...cast.father}
        x={830}
        y={880}
        scale={0.92}
        facing="left"
        pose="crossArms"
        poseOverrides={SEATED}
        seat={<Chair />}
        expression="sulking"
        gaze={[1, 0]}
      />
    </Scene>
  );
}
