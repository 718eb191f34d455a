package accesstest

var transferCases = accessCases{}
