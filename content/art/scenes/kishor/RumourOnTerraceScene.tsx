import {
  ActivePhone,
  Clip,
  Figure,
  ForegroundLeaves,
  Rooftop,
  Scene,
  ThoughtBubble,
  buildEllipsePath,
  cast,
} from '../../kit';

export function RumourOnTerraceScene() {
  return (
    <Scene>
      <Rooftop timeOfDay="evening" />
      <Figure
        {...cast.nila}
        x={470}
        y={856}
        scale={1.12}
        pose="holdUp"
        expression="thoughtful"
        gaze={[1, 0.7]}
        heldProp={<ActivePhone scale={0.85} rotation={8} />}
      />
      <ThoughtBubble x={900} y={200} scale={1.3}>
        <Clip d={buildEllipsePath(4, -8, 104, 84)}>
          <Figure
            {...cast.dev}
            accessories={[]}
            x={0}
            y={292}
            scale={0.6}
            facing="left"
            expression="ashamed"
          />
        </Clip>
      </ThoughtBubble>
      <ForegroundLeaves x={-20} y={950} scale={0.85} />
    </Scene>
  );
}
