// Checks that no condition in firestore.rules can be weakened without failing a case of rules.test.ts.
// Run it after changing the rules: npx tsx test/firebase/backend/mutateRules.ts
import { portOffsetFromEnvironment } from '../../emulators/address';
import { startEmulators } from '../../emulators/launch';
import { accessCases } from './accessCases';
import { mutantsOf } from './mutants';
import { openRulesProject, RULES } from './rulesProject';
import { shapeCases } from './shapeCases';
import { versionCases } from './versionCases';

const CASES = [...shapeCases, ...versionCases, ...accessCases];

const wordsOf = (text) => text.match(/\w+/g);

/** A case that names the changed field is the likeliest to fail, and the first failure ends the search. */
function likeliestFirst(change) {
  const changed = new Set(wordsOf(change));
  const overlap = ({ name }) => wordsOf(name).filter((word) => changed.has(word)).length;
  return CASES.toSorted((a, b) => overlap(b) - overlap(a));
}

async function firstFailure(project, cases) {
  for (const ruleCase of cases) {
    if ((await project.allows(ruleCase)) !== ruleCase.allowed) return ruleCase;
  }
  return null;
}

async function tryMutants(project) {
  const broken = await firstFailure(project, CASES);
  if (broken) throw new Error(`The unchanged rules fail "${broken.name}".`);

  const mutants = [...mutantsOf(RULES)];
  let caught = 0;
  for (const { line, change, rules } of mutants) {
    await project.loadRules(rules);
    const failure = await firstFailure(project, likeliestFirst(change));
    if (failure) caught += 1;
    console.log(`line ${line}: ${change}\n  ${failure ? `fails "${failure.name}"` : 'SURVIVED'}`);
  }
  console.log(`${caught} of ${mutants.length} mutants fail one of ${CASES.length} cases.`);
  if (caught < mutants.length) process.exitCode = 1;
}

async function main() {
  const emulators = await startEmulators({ portOffset: portOffsetFromEnvironment() });
  const project = await openRulesProject();
  await tryMutants(project);
  await project.close();
  await emulators.stop();
}

main();
