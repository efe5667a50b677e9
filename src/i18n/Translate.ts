import type { en } from './en';

type Leaves<Node, Path extends string = ''> = {
  [Name in keyof Node & string]: Node[Name] extends string
    ? { key: `${Path}${Name extends `${infer Stem}_${'one' | 'other'}` ? Stem : Name}`; text: Node[Name] }
    : Leaves<Node[Name], `${Path}${Name}.`>;
}[keyof Node & string];

type Texts = { [Leaf in Leaves<typeof en> as Leaf['key']]: Leaf['text'] };

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type ValuesFor<Names extends string> = [Names] extends [never]
  ? []
  : [values: { [Name in Names]: Name extends 'count' ? number : string | number }];

/** Takes only a key that exists, with a value for each of its placeholders. */
export type Translate = <Key extends keyof Texts>(
  key: Key,
  ...values: ValuesFor<Placeholders<Texts[Key]>>
) => string;
