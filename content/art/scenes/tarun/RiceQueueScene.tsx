import {
  ActivePhone,
  ContactShadow,
  Figure,
  GrainSack,
  Scene,
  Shaded,
  Umbrella,
  cast,
  palette,
} from '../../kit';
import { FloodedShop } from './parts/backgrounds';
import { CALLING } from './parts/poses';
import { students } from './parts/students';

export function RiceQueueScene() {
  return (
    <Scene>
      <FloodedShop />
      <ContactShadow x={1010} y={850} radius={170} />
      {[
        [960, 770],
        [1090, 770],
        [930, 856],
        [1070, 860],
      ].map(([x, y]) => (
        <GrainSack key={`${x},${y}`} x={x} y={y} grainColor={palette.cream} />
      ))}
      <Figure
        {...cast.jeetGrandfather}
        hair="balding"
        outfitColors={{ top: palette.sand }}
        x={190}
        y={790}
        scale={0.76}
        pose="holdPole"
        expression="worried"
        heldProp={<Umbrella color={palette.indigo} rotation={-20} shaftLength={300} />}
      />
      <Figure
        {...cast.cook}
        x={380}
        y={866}
        scale={0.9}
        pose="holdUp"
        expression="worried"
        gaze={[1, 0.8]}
        heldProp={
          <Shaded d="M-30 -34L36 -44L42 -8L-24 2Z" fill="#B9A8DC" lightOffset={[2, -2]}>
            <circle cx={6} cy={-21} r={10} fill={palette.cream} />
          </Shaded>
        }
      />
      <Figure
        {...students.debojit}
        x={730}
        y={870}
        scale={0.96}
        facing="left"
        poseOverrides={CALLING}
        expression="thoughtful"
        gaze={[1, 0.2]}
        heldProp={<ActivePhone view="back" scale={0.62} rotation={-8} />}
      />
    </Scene>
  );
}
