import { EarthGround } from '../../kit/backgrounds/ground';
import { Sky } from '../../kit/backgrounds/Sky';
import {
  Figure,
  ForegroundLeaves,
  Matka,
  Scene,
  Sparrow,
  Stroke,
  Tap,
  WaterBowl,
  WaterDrop,
  cast,
  palette,
  type Character,
} from '../../kit';
import { BhungaHut } from './parts';

const hetal: Character = {
  ...cast.asha,
  hair: 'longBraid',
  outfitColors: { top: palette.crimson, bottom: palette.indigo, trim: palette.flame },
};

export function SparrowsAndTapScene() {
  return (
    <Scene>
      <Sky timeOfDay="day" />
      <EarthGround top={560} color="#F4D9AC" />
      <BhungaHut x={980} y={600} />
      <BhungaHut x={700} y={580} scale={0.62} />
      <Stroke d="M150 826V580" color={palette.wood} width={24} />
      <Matka x={270} y={836} scale={0.8} />
      <Tap x={270} y={640} scale={1.3} />
      <Figure
        {...hetal}
        x={450}
        y={840}
        scale={1.15}
        facing="left"
        pose="bless"
        expression="happy"
        gaze={[1, 0.6]}
        poseOverrides={{ leanAngle: 12 }}
      />
      <WaterBowl x={860} y={840} scale={1.7} />
      <Sparrow x={690} y={846} scale={1.3} />
      <Sparrow x={930} y={768} mirrored scale={1.2} />
      <Sparrow x={1060} y={850} mirrored scale={1.3} />
      <WaterDrop x={820} y={730} scale={0.35} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
