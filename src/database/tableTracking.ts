import { OperationNodeTransformer } from 'kysely';
import type {
  KyselyPlugin,
  OperationNode,
  RootOperationNode,
  TableNode,
} from 'kysely';

class TableNameCollector extends OperationNodeTransformer {
  constructor(private readonly tableNames: Set<string>) {
    super();
  }

  protected override transformTable(node: TableNode): TableNode {
    this.tableNames.add(node.table.identifier.name);
    return node;
  }
}

function createTrackingPlugin(
  tableNames: Set<string>,
  selectNode: (query: RootOperationNode) => OperationNode | undefined,
): KyselyPlugin {
  const collector = new TableNameCollector(tableNames);
  return {
    transformQuery({ node }) {
      collector.transformNode(selectNode(node));
      return node;
    },
    transformResult: async ({ result }) => result,
  };
}

function findWriteTarget(query: RootOperationNode): OperationNode | undefined {
  switch (query.kind) {
    case 'InsertQueryNode':
      return query.into;
    case 'UpdateQueryNode':
      return query.table;
    case 'DeleteQueryNode':
      return query.from;
    case 'SelectQueryNode':
      return undefined;
    default:
      return query;
  }
}

/** Adds every table that a query names to tableNames. Raw SQL must name tables with sql.table. */
export function trackReadTables(tableNames: Set<string>): KyselyPlugin {
  return createTrackingPlugin(tableNames, query => query);
}

/** Adds every table that a query writes to tableNames. Raw SQL must name tables with sql.table. */
export function trackWrittenTables(tableNames: Set<string>): KyselyPlugin {
  return createTrackingPlugin(tableNames, findWriteTarget);
}
