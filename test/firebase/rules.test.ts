import { accessCases } from './backend/accessCases';
import { openRulesProject } from './backend/rulesProject';
import { shapeCases } from './backend/shapeCases';
import { versionCases } from './backend/versionCases';

let project;
beforeAll(async () => {
  project = await openRulesProject();
});
afterAll(() => project.close());

describe.each([
  ['who may do what', accessCases],
  ['which version wins', versionCases],
  ['the shape of a record', shapeCases],
])('%s', (_, cases) => {
  test.each(cases.map((ruleCase) => [ruleCase.name, ruleCase]))('%s', async (_, ruleCase) => {
    expect(await project.allows(ruleCase)).toBe(ruleCase.allowed);
  });
});
