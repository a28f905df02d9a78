import { Profiler, type FunctionComponent } from "react";

/**
 * Wraps the component that `module` exports as `name` in a React Profiler until the mocks are
 * restored. The returned stub is called once for each commit that renders anything inside it.
 */
export function profileComponent<Name extends string>(
  module: Record<Name, FunctionComponent<never>>,
  name: Name,
): jest.Mock {
  const components = module as Record<string, FunctionComponent>;
  const Component = module[name] as FunctionComponent;
  const onRender = jest.fn();
  const spy = jest.spyOn(components, name as string).mockImplementation((props) => (
    <Profiler id={name} onRender={onRender}>
      <Component {...props} />
    </Profiler>
  ));
  // React Navigation warns about a screen whose function name is in lower case.
  Object.defineProperty(spy, "name", { value: name });
  return onRender;
}
