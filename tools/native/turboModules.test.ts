import { findTurboModuleProblems, type TurboModuleSources } from './turboModules';

const validSources: TurboModuleSources = {
  name: 'Speech',
  javaSpec: 'public abstract void speak(String text, double pitch);',
  objectiveCSpec: `
    @protocol NativeOtherSpec <RCTTurboModule>
    - (void)isEnabled;
    @end
    @protocol NativeSpeechSpec <RCTTurboModule>
    - (void)speak:(NSString *)text
            pitch:(double)pitch;
    @end`,
  moduleProviders: '@"Speech": @"CTTSpeech",',
  kotlinModule: 'override fun speak(\n  text: String,\n  pitch: Double,\n) {}',
  kotlinPackage: `
    NativeSpeechSpec.NAME -> SpeechModule(reactContext)
    createModuleInfo(NativeSpeechSpec.NAME)`,
  mainApplication: 'packages.apply { add(AppModulesPackage()) }',
  objectiveCModule: `
    @implementation CTTSpeech
    std::make_shared<NativeSpeechSpecJSI>(params)
    - (void)speak:(NSString *)text pitch:(double)pitch {}`,
};

test('accepts a module that is implemented and registered on both platforms', () => {
  expect(findTurboModuleProblems(validSources)).toEqual([]);
});

test.each([
  ['kotlinModule', 'Double', 'Float', 'SpeechModule.kt lacks override fun speak(text: String'],
  ['kotlinPackage', '-> SpeechModule', '-> OtherModule', 'lacks NativeSpeechSpec.NAME ->'],
  ['kotlinPackage', 'createModuleInfo', '', 'AppModulesPackage.kt lacks createModuleInfo'],
  ['mainApplication', 'AppModulesPackage', 'OtherPackage', 'lacks add(AppModulesPackage())'],
  ['objectiveCModule', '(double)', '(float)', 'CTTSpeech.mm lacks - (void)speak:'],
  ['objectiveCModule', 'SpeechSpecJSI', 'OtherSpecJSI', 'CTTSpeech.mm lacks NativeSpeechSpecJSI'],
  ['objectiveCModule', 'CTTSpeech', 'CTTOther', 'CTTSpeech.mm lacks @implementation CTTSpeech'],
  ['moduleProviders', 'CTTSpeech', 'CTTOther', 'codegenConfig.ios.modulesProvider lacks'],
] as const)('reports a %s in which "%s" becomes "%s"', (key, original, replacement, expected) => {
  const sources = { ...validSources, [key]: validSources[key].replace(original, replacement) };
  expect(findTurboModuleProblems(sources)).toEqual([expect.stringContaining(expected)]);
});
