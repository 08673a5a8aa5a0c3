import fc from "fast-check";

import { runTimers } from "../sharing/runTimers";
import { checkConvergence } from "./checkConvergence";
import { EDIT_COMMANDS } from "./editCommands";
import { FAULT_COMMANDS } from "./faultCommands";
import { ICLOUD_COMMANDS } from "./iCloudCommands";
import { MEMBERSHIP_COMMANDS } from "./membershipCommands";
import { type Command, createSimulation, DEVICE_COUNT } from "./simulation";

// Ids come from the seeded `Math.random`, so that a schedule replays exactly.
jest.mock("expo-crypto", () => ({
  randomUUID: () =>
    "xx-x-x-x-xxx".replaceAll("x", () =>
      Math.floor(Math.random() * 0x10000)
        .toString(16)
        .padStart(4, "0"),
    ),
}));

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 1000;

const COMMAND_GROUPS: { weight: number; commands: Record<string, Command> }[] =
  [
    { weight: 6, commands: EDIT_COMMANDS },
    { weight: 3, commands: FAULT_COMMANDS },
    { weight: 2, commands: ICLOUD_COMMANDS },
    { weight: 1, commands: MEMBERSHIP_COMMANDS },
  ];
const commandsByName: Record<string, Command> = Object.assign(
  {},
  ...COMMAND_GROUPS.map(({ commands }) => commands),
);

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    ...COMMAND_GROUPS.map(({ weight, commands }) => ({
      weight,
      arbitrary: fc.constantFrom(...Object.keys(commands)),
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(99),
  delayMs: fc.constantFrom(0, 0, 10, 50, 200, 1000),
});

test(
  "four devices converge and lose no saved edit, whatever the schedule",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.noShrink(fc.integer({ min: 1, max: 2 ** 30 })),
        fc.array(stepArbitrary, { maxLength: 50, size: "max" }),
        async (faultSeed, steps) => {
          const simulation = await createSimulation(faultSeed);
          for (const { commandName, deviceIndex, choice, delayMs } of steps) {
            await commandsByName[commandName]!(
              simulation,
              simulation.devices[deviceIndex]!,
              choice,
            );
            await runTimers(delayMs);
          }
          await checkConvergence(simulation);
        },
      ),
      { seed: SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true },
    ),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
