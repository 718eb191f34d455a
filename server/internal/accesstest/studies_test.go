package accesstest

var studyCases = accessCases{}
