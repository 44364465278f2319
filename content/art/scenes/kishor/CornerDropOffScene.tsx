import { AutoRickshaw, Figure, Scene, SchoolBag, Street, cast, palette } from '../../kit';

export function CornerDropOffScene() {
  return (
    <Scene>
      <Street timeOfDay="morning" />
      <AutoRickshaw x={300} y={800} scale={1.75} />
      <Figure
        {...cast.driver}
        x={480}
        y={850}
        scale={0.9}
        expression="thoughtful"
        gaze={[1, 0.2]}
      />
      <Figure
        {...cast.imran}
        x={910}
        y={856}
        scale={0.95}
        pose="walk"
        expression="ashamed"
        heldProp={<SchoolBag y={104} scale={0.75} color={palette.peacock} />}
      />
    </Scene>
  );
}
