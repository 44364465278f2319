import { ActivePhone, ContactShadow, Figure, Scene, Seashore, palette } from '../../kit';
import { TiedSack } from './parts/props';
import { students } from './parts/students';

export function CroppedPhotographScene() {
  return (
    <Scene>
      <Seashore timeOfDay="morning">
        <ContactShadow x={1050} y={830} radius={140} />
        <TiedSack x={1100} y={822} color={palette.leaf} />
        <TiedSack x={1000} y={836} scale={0.85} color={palette.indigo} />
      </Seashore>
      <Figure
        {...students.yasmin}
        x={850}
        y={790}
        scale={0.76}
        facing="left"
        pose="carry"
        expression="happy"
        heldProp={<TiedSack x={24} y={10} scale={0.85} color={palette.indigo} />}
      />
      <Figure
        {...students.ilakkiya}
        x={380}
        y={1130}
        scale={1.4}
        pose="holdUp"
        expression="thoughtful"
        gaze={[1, 0.8]}
        heldProp={<ActivePhone view="back" scale={0.8} rotation={10} />}
      />
    </Scene>
  );
}
