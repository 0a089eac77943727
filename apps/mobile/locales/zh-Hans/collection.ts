import type * as en from '../en';
import type { Translation } from '../translation';

export const collection: Translation<typeof en.collection> = {
    title: '收藏',
    browse: '浏览图鉴',
    select: '选择',
    remove: '移除',
    spares: '重复款',
    markItemOwned: '标为已拥有：{{name}}',
    archivedSeries: '已从图鉴下架',
    copyCount_other: '{{count}} 个',
    segments: { owned: '已拥有', wanted: '想要', missing: '缺少' },
    summary: {
        wanted_other: '{{seriesCount}} 个系列，共 {{count}} 款',
        missing_other: '还差 {{count}} 款集齐 {{seriesCount}} 个系列',
    },
    totals: {
        figureCount_other: '款式',
        copyCount_other: '总数',
        completeSeriesCount_other: '已集齐',
        secretCount_other: '隐藏款',
    },
    sort: {
        title: '系列排序',
        closest: '最接近集齐',
        recent: '最近更新',
        name: '名称',
        newest: '最新发售',
    },
    menu: { tradePoster: '交换海报', myPosters: '我的海报', import: '导入表格' },
    odds: {
        chance_other: '的概率下一盒抽到缺少的款式',
        title: '集齐“{{series}}”',
        missing: '{{regularCount}} 个常规款中还缺 {{count}} 个。',
        nextBox: '下一盒抽到缺少款式的概率',
        singles: { title: '单盒抽', detail: '平均值，实际看运气', amount_other: '约 {{count}} 盒' },
        sealedSet: { title: '端盒', detail: '通常每款一个', amount_other: '{{count}} 盒' },
        opened: { title: '交换或买确认款', detail: '只要你缺的', amount_other: '{{count}} 款' },
        equal: '按每个常规款概率相同计算。',
        unequal: '此系列常规款的概率不同，因此按标注概率相加，无法估算单抽盒数。',
        secret: '约每 {{boxCount}} 盒有 1 盒是隐藏款。',
    },
    sync: {
        pendingBadge: '{{count}} 项待同步',
        failedBadge: '{{count}} 项失败',
        more: '另有 {{count}} 项',
        unknownItem: '已从图鉴下架的款式',
        change: { owned: '已拥有 ×{{quantity}}', wanted: '想要', none: '未拥有' },
        offline: {
            title: '当前离线',
            message: '可以继续标记。更改会保存在此手机上，联网后自动同步。',
        },
        pending: { title: '正在同步', message: '这些更改已保存在此手机上，正在发送到你的账号。' },
        failed: {
            title: '部分更改未能同步',
            message: '它们仍保存在此手机上，但还没有存入你的账号。',
        },
        synced: { title: '已全部同步', message: '所有更改都已存入你的账号。' },
        discard: {
            action: '放弃',
            title: '放弃这项更改？',
            message: '此款式将恢复为账号中保存的状态。',
            confirm: '放弃更改',
        },
    },
    signedOut: {
        title: '记录你的收藏',
        message: '登录后可标记已拥有和想要的款式，查看每个系列还缺什么。',
    },
    empty: {
        all: { title: '展示架还空着', message: '勾选你拥有的款式，看看每个系列还缺什么。' },
        owned: { title: '还没有拥有的款式', message: '入手后勾选一下，它就会出现在这里。' },
        spares: {
            title: '没有重复款',
            message: '抽到重复的？在款式页面增加数量，它就会出现在这里。',
        },
        wanted: { title: '心愿单还是空的', message: '看到想要的款式，点一下爱心。' },
        missing: {
            title: '购物清单从这里开始',
            message: '拥有某个系列的任意一款后，其余款式会显示在这里。',
        },
        complete: { title: '一款不缺', message: '你开始收集的系列都已集齐。' },
    },
    failure: {
        offline: '联网一次即可把收藏同步到此手机，之后随时可用。',
        error: '数据仍安全保存在你的账号中，请稍后重试。',
    },
    incomplete: {
        loading: '正在加载其余收藏…',
        offline: '部分收藏可能还不在此手机上，联网一次即可补全。',
        error: '部分收藏加载失败。',
    },
};
