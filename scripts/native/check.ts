// What can be checked of the phone builds without Xcode or the Android SDK.
import { checkAutolinking } from './autolinking';
import { checkFunctions } from './functions';
import { withGeneratedProjects } from './generatedProjects';
import { checkLocales } from './locales';
import { checkPatches } from './patches';
import { checkPermissions } from './permissions';
import { checkStatusBar } from './statusBar';
import { checkSyntax } from './syntax';

function report(claim: string, problems: string[]) {
  console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${claim}`);
  for (const problem of problems) console.log(`         ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

report('The Swift and Kotlin parse', checkSyntax());
report('Swift, Kotlin and TypeScript agree on the functions', checkFunctions());
report('Autolinking finds the module on both platforms', checkAutolinking());
report('Patched Kotlin is installed and built from source', checkPatches());

void withGeneratedProjects(async root => {
  report(
    'Android release builds ask for no permission',
    await checkPermissions(root),
  );
  report('Both projects declare the interface languages', checkLocales(root));
  report('iOS lets each screen set the status bar', checkStatusBar(root));
});
