import { BusStop, Figure, HockeyStick, Scene, SchoolBus, cast } from '../../kit';
import { schoolgirl } from './parts/characters';

export function BusQueueScene() {
  return (
    <Scene>
      <BusStop vehicle={<SchoolBus x={810} y={622} scale={0.84} />} />
      <Figure {...cast.meena} x={220} y={850} scale={0.9} expression="calm" gaze={[1, -0.3]} />
      <Figure
        {...cast.kiran}
        outfit="uniformShorts"
        x={440}
        y={850}
        expression="happy"
        gaze={[1, -0.6]}
      />
      <Figure
        {...cast.joel}
        hair="cropped"
        outfit="tracksuit"
        x={710}
        y={856}
        scale={1.08}
        expression="calm"
        gaze={[-1, 0.3]}
        poseOverrides={{
          nearArm: { elbow: [-78, -68], wrist: [-88, 4], hand: 'grip' },
          propAnchor: [-92, 30],
        }}
        heldProp={<HockeyStick y={215} scale={1.05} mirrored />}
      />
      <Figure {...schoolgirl} x={990} y={846} scale={0.94} expression="calm" />
    </Scene>
  );
}
