import { Clip, Group, Shaded, Stroke, palette } from '../kit';
import { CardCanvas, Meadow, Sun } from './parts';
import { LilyPad, Lotus, Pond, Reeds } from './pondParts';

const FEATHER_SHADE = '#D5DDEB';

/** Faces +x; the origin is on the waterline. */
function Swan() {
  return (
    <>
      <path d="M150-262L206-232Q176-226 146-232Z" fill={palette.saffron} />
      <Shaded
        d="M-150 0C-196-30-214-84-212-128C-170-96-120-104-60-104C0-104 40-84 72-92C96-104 40-170 44-232C48-304 140-312 158-256L150-230C128-226 112-240 102-232C84-214 170-140 166-66C164-30 146-10 126 0Z"
        fill="#FFFFFF"
        lightOffset={[8, -9]}
      />
      <path d="M158-258L149-229Q140-240 134-254Z" fill={palette.ink} />
      <circle cx={120} cy={-262} r={7.5} fill={palette.ink} />
      <circle cx={122.5} cy={-264.5} r={2.4} fill="#FFFFFF" />
      <circle cx={108} cy={-247} r={8} fill={palette.rose} opacity={0.3} />
      <path d="M40-70C40-140-40-150-84-214Q-104-180-88-146L-40-70Z" fill={FEATHER_SHADE} />
      <Shaded
        d="M62-56C56-140-70-128-160-196Q-170-160-142-134Q-160-136-172-142Q-168-104-132-90Q-144-88-154-90C-124-18 50 6 62-56Z"
        fill="#F4F7FC"
        lightOffset={[5, -8]}
      >
        <Stroke
          d="M-142-134Q-90-98-30-92M-132-90Q-80-66-20-66M0-104Q24-92 8-76Q28-62 6-48"
          color={FEATHER_SHADE}
          width={5}
        />
      </Shaded>
    </>
  );
}

/** The swan, which in Indian tradition tells milk from water, on a lake that mirrors it truly. */
export function SwanCard() {
  return (
    <CardCanvas skyColors={['#8FCBE8', '#FFF4CF']}>
      <Sun x={130} y={150} scale={0.85} />
      <Meadow horizonY={340} />
      <Pond top={366} farColor="#7CC4D6" nearColor="#1F6F96" />
      <Clip d="M0 560H600V800H0Z">
        <g transform="translate(300 560) scale(1.08 -0.7)" opacity={0.24}>
          <Swan />
        </g>
      </Clip>
      <Group x={300} y={560} scale={1.08}>
        <Swan />
      </Group>
      <Stroke
        d="M110 561H466M70 580H190M380 584H520"
        color={palette.cream}
        width={5}
        opacity={0.7}
      />
      <LilyPad x={130} y={720} scale={0.95} />
      <Lotus x={124} y={718} scale={0.5} />
      <Reeds x={556} y={810} scale={0.85} mirrored />
    </CardCanvas>
  );
}
