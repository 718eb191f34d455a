package siteimport

import (
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/cellvalue"
	"fulmara/internal/locale"
	"fulmara/internal/sitesheet"
)

// askDateOrder offers both readings of the file's first ambiguous date.
func (f *parsedFile) askDateOrder(column column, text string) {
	if f.hasQuestion(api.ImportQuestionOptionDateOrder) {
		return
	}
	var choices []api.ImportChoice
	for _, order := range []api.DateOrder{api.DateOrderDayFirst, api.DateOrderMonthFirst} {
		date, _ := cellvalue.ParseDate(text, order, false) // An ambiguous date is valid in both orders.
		choices = append(choices, api.ImportChoice{Value: string(order), Label: locale.FormatDate(f.language, date)})
	}
	f.addQuestion(api.ImportQuestionOptionDateOrder, locale.Params{"Value": text, "Header": column.header},
		choices, (*string)(f.options.DateOrder))
}

// askDecimalSeparator offers both readings of the file's first ambiguous number.
func (f *parsedFile) askDecimalSeparator(column column, text string) {
	if f.hasQuestion(api.ImportQuestionOptionDecimalSeparator) {
		return
	}
	var choices []api.ImportChoice
	for _, separator := range []api.DecimalSeparator{api.DecimalSeparatorComma, api.DecimalSeparatorPoint} {
		quantity, _ := cellvalue.ParseQuantity(text, separator) // An ambiguous number is valid with both separators.
		// A formatted number would be as ambiguous as the cell, so the label shows the whole part.
		label := locale.Translate(f.language, "import.separator."+string(separator), locale.Params{"WholePart": int(quantity.Value)})
		choices = append(choices, api.ImportChoice{Value: string(separator), Label: label})
	}
	f.addQuestion(api.ImportQuestionOptionDecimalSeparator, locale.Params{"Value": text, "Header": column.header},
		choices, (*string)(f.options.DecimalSeparator))
}

func (f *parsedFile) askInstallationType() {
	if f.hasQuestion(api.ImportQuestionOptionInstallationType) {
		return
	}
	f.addQuestion(api.ImportQuestionOptionInstallationType, nil,
		sitesheet.ListChoices(f.language, api.ImportFieldInstallationType), (*string)(f.options.InstallationType))
}

func (f *parsedFile) hasQuestion(option api.ImportQuestionOption) bool {
	return slices.ContainsFunc(f.questions, func(question api.ImportQuestion) bool { return question.Option == option })
}

func (f *parsedFile) addQuestion(option api.ImportQuestionOption, params locale.Params, choices []api.ImportChoice, answer *string) {
	text := locale.Translate(f.language, "import.question."+string(option), params)
	f.questions = append(f.questions, api.ImportQuestion{Option: option, Text: text, Choices: choices, Answer: answer})
}
