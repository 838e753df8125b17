// Questions about the syntax that Babel and Metro write. Shadowing is ignored, which can only keep more.

const nameOf = (key) => key.name ?? key.value;
const isCallOf = (node, name) => node?.type === 'CallExpression' && node.callee.name === name;

function* childrenOf(node) {
  for (const [field, value] of Object.entries(node)) {
    if ((field === 'key' || field === 'property') && !node.computed) continue;
    if (Array.isArray(value)) yield* value.filter(Boolean);
    else if (value?.type) yield value;
  }
}

function namesIn(pattern) {
  if (pattern.type === 'Identifier') return [pattern.name];
  return pattern.type === 'MemberExpression' ? [] : [...childrenOf(pattern)].flatMap(namesIn);
}

/** The operand of which `node` only asks whether it is there. */
function testedBy(node) {
  if (node.type === 'IfStatement') return node.test;
  if (node.type === 'UnaryExpression' && ['!', 'typeof'].includes(node.operator)) return node.argument;
  return /^[!=]==?$/.test(node.operator) ? node.left : undefined;
}

/** Whether evaluating `node` and dropping its value does nothing. `isPureCall` judges calls. */
function isPure(node, isPureCall) {
  switch (node.type) {
    case 'FunctionDeclaration':
    case 'FunctionExpression':
    case 'ArrowFunctionExpression':
      return true;
    case 'PropertyDefinition':
      if (!node.static && !node.computed) return true;
      break;
    case 'CallExpression':
    case 'NewExpression':
      return isPureCall(node) && node.arguments.every((argument) => isPure(argument, isPureCall));
    case 'UnaryExpression':
      if (node.operator === 'delete') return false;
      break;
    default:
      if (!PURE_IF_ITS_PARTS_ARE.test(node.type)) return false;
  }
  return [...childrenOf(node)].every((child) => isPure(child, isPureCall));
}

const PURE_IF_ITS_PARTS_ARE =
  /^(Identifier|Literal|Template(Literal|Element)|Property|MethodDefinition|Class\w+|Variable\w+|(Array|Object|Member|Chain|Binary|Logical|Conditional)Expression)$/;

module.exports = { childrenOf, isCallOf, isPure, nameOf, namesIn, testedBy };
