import { Figure, HeldBook, NeemTree, Sapling, Scene, Sparrow, Stroke, palette } from '../../kit';
import { adults } from './parts/adults';
import { Meadow } from './parts/backgrounds';
import { students } from './parts/students';

export function TwoPitsScene() {
  return (
    <Scene>
      <Meadow>
        <path
          d="M0 440L110 360L210 420L310 380L520 520L610 610Q560 760 640 900H0Z"
          fill="#A89C9E"
        />
        <path d="M0 560Q300 520 590 600Q560 760 640 900H0Z" fill="#C7B5A6" />
        {['#93868C', '#6F636F', '#4A3F4E', '#2F2636'].map((color, index) => (
          <ellipse
            key={color}
            cx={170}
            cy={670 + index * 16}
            rx={290 - index * 58}
            ry={106 - index * 22}
            fill={color}
          />
        ))}
        <Stroke d="M120 800l30 30l-20 26l36 30M150 830l60 6M290 780l20 34l40 10" color="#93868C" />
        <NeemTree x={1090} y={690} scale={0.62} />
        <NeemTree x={930} y={640} scale={0.4} />
        <Sapling x={980} y={800} />
        <Sapling x={1110} y={850} scale={1.1} />
        <Sparrow x={1030} y={860} mirrored />
      </Meadow>
      <Figure
        {...students.anjali}
        x={460}
        y={870}
        scale={0.9}
        facing="left"
        pose="read"
        expression="thoughtful"
        gaze={[1, 0.5]}
        heldProp={<HeldBook color={palette.peacock} />}
      />
      <Figure
        {...adults.miner}
        x={790}
        y={866}
        scale={0.9}
        facing="left"
        pose="explain"
        expression="worried"
        gaze={[1, 0.3]}
      />
    </Scene>
  );
}
