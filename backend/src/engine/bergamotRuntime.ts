// The package's wrapper fails in Node and fetches a remote registry, so its Emscripten module is
// instantiated here instead.
import { readFile } from 'node:fs/promises';
import { compileFunction } from 'node:vm';
import type { BergamotRuntime } from './bergamotTypes';

const RUNTIME_SPECIFIER = '@browsermt/bergamot-translator/worker/bergamot-translator-worker';

/** Threads that instantiate the same module share its optimized machine code. */
export async function compileRuntime(): Promise<WebAssembly.Module> {
  return WebAssembly.compile(await readFile(require.resolve(`${RUNTIME_SPECIFIER}.wasm`)));
}

/**
 * Only Firefox provides the `wasm_gemm` imports. The module exports a portable implementation of
 * each: `int8PrepareAFallback` for `int8_prepare_a`.
 */
function createGemmImports(
  wasmModule: WebAssembly.Module,
  runtime: BergamotRuntime,
): WebAssembly.ModuleImports {
  const entries = WebAssembly.Module.imports(wasmModule)
    .filter(({ module }) => module === 'wasm_gemm')
    .map(({ name }) => {
      const camelCaseName = name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
      const exportName = `${camelCaseName}Fallback`;
      return [name, (...parameters: number[]) => runtime.asm[exportName](...parameters)];
    });
  return Object.fromEntries(entries);
}

/** The script assigns to global variables, so only a thread's latest instance is usable. */
export async function instantiateRuntime(wasmModule: WebAssembly.Module): Promise<BergamotRuntime> {
  const filename = require.resolve(`${RUNTIME_SPECIFIER}.js`);
  const runScript = compileFunction(await readFile(filename, 'utf8'), ['Module'], { filename });

  return new Promise((resolve, reject) => {
    // Emscripten reads its hooks from this object and adds the bindings to it.
    const runtime = {} as BergamotRuntime;
    const hooks = {
      // The runtime's diagnostics can quote the text that it translates.
      print: () => {},
      printErr: () => {},
      onRuntimeInitialized: () => resolve(runtime),
      instantiateWasm: (
        imports: WebAssembly.Imports,
        receiveInstance: (instance: WebAssembly.Instance) => void,
      ) => {
        const allImports = { ...imports, wasm_gemm: createGemmImports(wasmModule, runtime) };
        WebAssembly.instantiate(wasmModule, allImports).then(receiveInstance).catch(reject);
        return {};
      },
    };
    runScript(Object.assign(runtime, hooks));
  });
}
