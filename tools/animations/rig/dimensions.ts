export const THIGH_LENGTH = 0.355;
export const SHIN_LENGTH = 0.345;
export const UPPER_ARM_LENGTH = 0.245;
export const FOREARM_LENGTH = 0.215;
export const HIP_OFFSET_X = 0.074;

/** Height of the spine joint above the pelvis origin. */
export const SPINE_JOINT_Y = 0.17;

/** Offsets of joints, each in its parent's frame. */
export const ANKLE_IN_FOOT = [0, 0.088, -0.118] as const;
export const SHOULDER_IN_CHEST = [0.141, 0.358, -0.004] as const;
export const SHRUG_OFFSET = [-0.008, 0.035, 0] as const;
export const NECK_IN_CHEST = [0, 0.425, -0.008] as const;
export const SKULL_IN_NECK = [0, 0.07, 0.004] as const;
export const HEAD_IN_SKULL = [0, 0.092, 0.014] as const;
export const GRIP_IN_HAND = [0, 0.062, 0.022] as const;
