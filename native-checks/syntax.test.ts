import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listProjectFiles, readProjectFile } from './support/projectFiles';
import { runTool } from './support/runTool';

registerDynamicLanguage({ swift });

/** The parser recovers from a missing token by inserting an empty leaf, so those are errors too. */
function listErrorLines(node: SgNode): number[] {
    const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
    if (node.kind() === 'ERROR' || isMissingToken) {
        return [node.range().start.line + 1];
    }
    return node.children().flatMap(listErrorLines);
}

function findSwiftErrors(source: string): number[] {
    return listErrorLines(parse('swift', source).root());
}

test('the Swift check detects a missing parenthesis', () => {
    expect(findSwiftErrors('func play() {\n  print("a"\n}\n')).not.toEqual([]);
});

test.each(listProjectFiles('ios', /\.swift$/))('%s has valid syntax', (filePath) => {
    expect(findSwiftErrors(readProjectFile(filePath))).toEqual([]);
});

test('all Kotlin passes ktlint', () => {
    expect(runTool('ktlint', ['--relative', ...listProjectFiles('android', /\.kt$/)])).toBe('');
});
