package attention

import (
	"cmp"
	"strconv"
	"strings"

	"ascent/internal/content"
	"ascent/internal/localized"
	"ascent/internal/mail"
)

var introduction = localized.Text{
	En: "These parts of the guide need attention. Open the editor console in the Ascent app to fix them.",
	Zh: "指南的以下內容需要處理。請開啟雲程應用程式的編輯控制台作出修改。",
}

var descriptions = map[Code]localized.Text{
	NothingPublished:   {En: "Nothing is published under {type}.", Zh: "「{type}」尚未發佈任何內容。"},
	NoHotelZone:        {En: "No hotel lobby zone covers levels {levels}.", Zh: "未有涵蓋 {levels} 樓的酒店大堂分區。"},
	LevelsUnserved:     {En: "No zone or destination serves level {levels}.", Zh: "{levels} 樓未有大堂分區或目的地。"},
	TooFewRestaurants:  {En: "Only {count} of the four restaurants are published.", Zh: "四間餐廳中只發佈了 {count} 間。"},
	HolidaysEnding:     {En: "The holiday list ends on {date}.", Zh: "假期列表於 {date} 完結。"},
	RouteUnset:         {En: "{type}: {label} has no route.", Zh: "{type}：{label}未設定路線。"},
	RouteUnpublished:   {En: "{type}: {label} uses a route that is not published.", Zh: "{type}：{label}使用了未發佈的路線。"},
	RouteWithoutSteps:  {En: "{type}: {label} has no steps.", Zh: "{type}：{label}沒有步驟。"},
	MissingChinese:     {En: "{type}: {label} is missing Chinese text.", Zh: "{type}：{label}缺少中文內容。"},
	TransitFeedExpired: {En: "The public transport timetables ended on {date}.", Zh: "公共交通時間表已於 {date} 到期。"},
}

var typeNames = map[content.Type]localized.Text{
	content.TypeBuilding:        {En: "Building", Zh: "大廈"},
	content.TypeDestinations:    {En: "Destinations", Zh: "目的地"},
	content.TypeLobbyZones:      {En: "Lobby zones", Zh: "大堂分區"},
	content.TypeRoutes:          {En: "Routes", Zh: "路線"},
	content.TypeShuttleLines:    {En: "Shuttle lines", Zh: "穿梭巴士路線"},
	content.TypeHolidays:        {En: "Holidays", Zh: "假期"},
	content.TypeTransportPoints: {En: "Transport points", Zh: "交通站點"},
	content.TypeRestaurants:     {En: "Restaurants", Zh: "餐廳"},
	content.TypePeriodicals:     {En: "Periodicals", Zh: "刊物"},
	content.TypeIssues:          {En: "Issues", Zh: "期刊"},
	content.TypeBuildingFacts:   {En: "Building facts", Zh: "大廈資料"},
	content.TypeNotices:         {En: "Notices", Zh: "通告"},
}

// ComposeMail lists items in English and then in Chinese.
func ComposeMail(recipients []string, items []Item) mail.Message {
	english := describeItems(items, func(text localized.Text) string { return text.En })
	chinese := describeItems(items, func(text localized.Text) string { return cmp.Or(text.Zh, text.En) })
	return mail.Message{To: recipients, Subject: "Ascent needs attention 雲程有內容需要處理", Body: english + "\n" + chinese}
}

func describeItems(items []Item, translate func(localized.Text) string) string {
	var body strings.Builder
	body.WriteString(translate(introduction) + "\n\n")
	for _, item := range items {
		placeholders := strings.NewReplacer(
			"{type}", translate(typeNames[item.Type]),
			"{label}", translate(item.Label),
			"{levels}", formatLevels(item),
			"{count}", strconv.Itoa(*cmp.Or(item.Count, new(0))),
			"{date}", item.Date,
		)
		body.WriteString("- " + placeholders.Replace(translate(descriptions[item.Code])) + "\n")
	}
	return body.String()
}

func formatLevels(item Item) string {
	if item.LevelFrom == item.LevelTo {
		return strconv.Itoa(item.LevelFrom)
	}
	return strconv.Itoa(item.LevelFrom) + "–" + strconv.Itoa(item.LevelTo)
}
