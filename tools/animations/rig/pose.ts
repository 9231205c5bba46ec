// Units are metres, degrees and seconds. +Y is up, the athlete faces +Z and their left is +X.

export type Point = readonly [x: number, y: number, z: number];

/** Positive pitch leans forwards, positive yaw turns left and positive roll leans right. */
export type Rotation = readonly [pitch: number, yaw: number, roll: number];

/** The position is the point of the sole under the ball of the foot. */
export type Foot = readonly [x: number, y: number, z: number, toeOut: number, heelRaise: number];

/** Positive twist rotates the limb inwards; bend is the elbow or knee flexion. */
export type LimbAngles = readonly [flexion: number, abduction: number, twist: number, bend: number];

export type BodyChannels = {
  /** World position of the point between the hip joints. */
  pelvis: Point;
  pelvisRotation: Rotation;
  spine: Rotation;
  neck: Rotation;
  /** 0 is relaxed and 1 is raised by 35 mm. */
  shrug: number;
  /** Angle of the body to the floor. Only a clip's resolvePose reads it. */
  incline: number;
  /** 0 is overhead, 90 in front and 180 under the feet. */
  ropeAngle: number;
  /** Position of a single weight: 1 in the left hand, -1 in the right, 0 between both. */
  propSide: number;
  propOffset: Point;
  propRotation: Rotation;
};

/** Values describe the left limb; the rig mirrors X for the right limb. */
export type LimbChannels = {
  foot: Foot;
  /** Positive values turn the sole towards the other foot. */
  footRoll: number;
  /** Swivels the knee outwards from its default direction, which follows the toes. */
  kneeOut: number;
  /** Joint angles relative to the pelvis. They replace `foot` in proportion to `legWeight`. */
  leg: LimbAngles;
  /** Plantar flexion that goes with `leg`. */
  ankle: number;
  legWeight: number;
  /** Joint angles relative to the chest. */
  arm: LimbAngles;
  /** Goes with `arm`: 0 faces the thigh, 90 faces backwards and -90 forwards. */
  palmRoll: number;
  /** 0 is a flat hand and 1 is a fist. */
  grip: number;
  /** Wrist position in chest space. It replaces `arm` in proportion to `chestHandWeight`. */
  chestHand: Point;
  chestElbowPole: Point;
  chestFingers: Point;
  chestPalm: Point;
  chestHandWeight: number;
  /** Wrist position in world space. It replaces both in proportion to `handWeight`. */
  hand: Point;
  elbowPole: Point;
  fingers: Point;
  palm: Point;
  handWeight: number;
};

export const SIDES = ['Left', 'Right'] as const;
export type Side = (typeof SIDES)[number];

type SidedChannels = { [Name in keyof LimbChannels as `${Name}${Side}`]: LimbChannels[Name] };

/** A limb channel without a Left or Right suffix sets both sides. */
export type Pose = Partial<BodyChannels & LimbChannels & SidedChannels>;

/** The value of every channel at one instant. */
export type SampledPose = BodyChannels & SidedChannels;

export type ChannelValue = number | readonly number[];

/** Values that the first keyframe takes for the channels that it omits. */
const INITIAL_POSE = {
  pelvis: [0, 0.7815, 0.035],
  pelvisRotation: [0, 0, 0],
  spine: [0, 0, 0],
  neck: [0, 0, 0],
  shrug: 0,
  incline: 0,
  ropeAngle: 0,
  propSide: 0,
  propOffset: [0, 0, 0],
  propRotation: [0, 0, 0],
  foot: [0.11, 0, 0.118, 8, 0],
  footRoll: 0,
  kneeOut: 0,
  arm: [3, 9, 0, 12],
  palmRoll: 0,
  grip: 0.35,
} as const satisfies Pose;

/** Values of the optional limb targets in a clip that never keys them. */
const UNUSED_TARGETS = {
  leg: [0, 0, 0, 0],
  ankle: 0,
  legWeight: 0,
  chestHand: [0.15, 0.2, 0.2],
  chestElbowPole: [0.5, -1, -0.3],
  chestFingers: [0, 0, 1],
  chestPalm: [-1, 0, 0],
  chestHandWeight: 0,
  hand: [0.2, 0.7, 0.1],
  elbowPole: [0.5, 0, -1],
  fingers: [0, 0, 1],
  palm: [0, -1, 0],
  handWeight: 0,
} as const satisfies Pose;

const LIMB_CHANNEL_NAMES: readonly string[] = [
  ...['foot', 'footRoll', 'kneeOut', 'arm', 'palmRoll', 'grip'],
  ...Object.keys(UNUSED_TARGETS),
];

export function getChannelEntries(pose: Pose): [name: string, value: ChannelValue][] {
  return Object.entries(pose);
}

/** Replaces each unsuffixed limb channel with its Left and Right channels. */
export function expandSides(pose: Pose): Pose {
  const expanded: Record<string, ChannelValue> = {};
  for (const [name, value] of getChannelEntries(pose)) {
    if (LIMB_CHANNEL_NAMES.includes(name)) {
      expanded[`${name}Left`] ??= value;
      expanded[`${name}Right`] ??= value;
    } else {
      expanded[name] = value;
    }
  }
  return expanded;
}

export function completeFirstPose(pose: Pose): Pose {
  return { ...expandSides(INITIAL_POSE), ...expandSides(pose) };
}

export const DEFAULT_POSE = completeFirstPose(UNUSED_TARGETS) as SampledPose;

export function getLimbChannels(pose: SampledPose, side: Side): LimbChannels {
  const channels = getChannelEntries(pose)
    .filter(([name]) => name.endsWith(side))
    .map(([name, value]) => [name.slice(0, -side.length), value]);
  return Object.fromEntries(channels) as LimbChannels;
}
