import { playHistory } from './history';

/** `npm run test:soak -- 17` plays seed 17 alone. */
async function main(only?: string): Promise<void> {
  const seeds = only ? [Number(only)] : Array.from({ length: 1000 }, (_, index) => index + 1);
  let answers = 0;
  for (const seed of seeds) {
    answers += await playHistory(seed).catch((cause: unknown) => {
      throw new Error(`Seed ${seed} failed`, { cause });
    });
  }
  console.log(
    `${seeds.length} histories, ${answers} answers: every device agrees with the server.`,
  );
}

main(process.argv[2]);
